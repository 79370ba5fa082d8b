import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Icon } from '../ui/Icon';
import { mergeClasses } from '../ui/mergeClasses';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

interface SourceLinkProps {
  label: string;
  url: string;
  className?: string;
}

export function SourceLink({ label, url, className }: SourceLinkProps): ReactElement {
  const { t } = useTranslation();
  const [openSource] = useAsyncAction(
    'openSource',
    () => Linking.openURL(url),
    t('compliance.openSourceFailed'),
  );

  return (
    <Pressable
      role="link"
      onPress={() => openSource()}
      className={mergeClasses(
        'min-h-12 flex-row items-center gap-2 border-t border-divider py-1.5 active:opacity-70',
        className,
      )}
    >
      <Text variant="caption" color="foreground" className="flex-1">
        {label}
      </Text>
      <Icon name="open-outline" size={16} color="secondary" />
    </Pressable>
  );
}
