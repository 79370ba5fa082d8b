import type { Tone } from '@furrow/theme';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Button } from './Button';
import { getOutlineStyle } from './getOutlineStyle';
import { Icon, type IconName } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

interface NoticeProps {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
  className?: string;
  /** Displayed below the message. */
  children?: ReactNode;
}

/** An inline message. It is opaque, so it also serves as a banner over the map. */
export function Notice({
  title,
  message,
  tone = 'warning',
  icon = 'information-circle-outline',
  action,
  className,
  children,
}: NoticeProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isProblem = tone === 'warning' || tone === 'error';
  useAnnouncement(isProblem ? (title ?? message) : undefined);

  return (
    <View
      className={mergeClasses(
        'flex-row gap-3 rounded-row border bg-surface px-3.5 py-3',
        className,
      )}
      style={getOutlineStyle(tone)}
    >
      {!isLargeText && <Icon name={icon} size={22} color={tone} />}
      <View className="flex-1 justify-center gap-2">
        <View accessible role={tone === 'error' ? 'alert' : 'status'}>
          {title ? <Text variant="bodyBold">{title}</Text> : null}
          <Text variant="footnote" color={title ? 'secondary' : 'foreground'}>
            {message}
          </Text>
        </View>
        {children}
        {action && (
          <Button
            {...action}
            variant="secondary"
            size="compact"
            className="max-w-full self-start"
          />
        )}
      </View>
    </View>
  );
}
