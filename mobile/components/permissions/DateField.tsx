import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatCalendarDate } from '../../utils/permissions/permissionTexts';
import { FieldFrame } from '../form/FieldFrame';
import { Icon } from '../ui/Icon';
import { mergeClasses } from '../ui/mergeClasses';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

interface DateFieldProps {
  label: string;
  date: string | null;
  error?: string;
  isOpen: boolean;
  onPress: () => void;
}

export function DateField({ label, date, error, isOpen, onPress }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const widthClass = useIsLargeText() ? 'w-full' : 'flex-1';
  const text = date ? formatCalendarDate(date) : t('permissions.form.noDate');
  return (
    <FieldFrame label={label} error={error} className={widthClass}>
      <Pressable
        role="button"
        aria-label={`${label}: ${text}`}
        aria-expanded={isOpen}
        onPress={() => onPress()}
        className={mergeClasses(
          'min-h-[51px] flex-row items-center justify-between rounded-row border-[1.5px] border-surface bg-surface pl-3 pr-2.5 active:opacity-70',
          isOpen && 'border-primary',
          error && 'border-error',
        )}
      >
        <Text color={date ? 'foreground' : 'placeholder'} className="shrink">
          {text}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'calendar-outline'} size={16} color="secondary" />
      </Pressable>
    </FieldFrame>
  );
}
