import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { mergeClasses } from '../ui/mergeClasses';
import { Text } from '../ui/Text';

export interface FieldFrameProps {
  label: string;
  /** Displayed opposite the label, such as "Optional" or "1 of 6". */
  detail?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  className?: string;
}

/** The label above any form control, and the hint or error below it. */
export function FieldFrame({
  label,
  detail,
  hint,
  error,
  className,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);

  return (
    <View className={mergeClasses('gap-1.5', className)}>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="overline" className="shrink">
          {label}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      {children}
      {error ? (
        <Text role="alert" variant="caption" className="font-medium text-error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
