import type { ColorName } from '@furrow/theme';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const CONTENT_CLASSES = 'flex-1 flex-row items-center gap-3 py-2.5';

interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string;
  hint?: string;
  iconColor?: ColorName;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** Replaces the button's text for screen readers. */
  accessibilityLabel?: string;
  /** A separate control, such as a copy button. */
  trailing?: ReactNode;
}

export function DetailRow({
  icon,
  label,
  value,
  hint,
  iconColor = 'accent',
  onPress,
  accessibilityLabel,
  trailing,
}: DetailRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && <Icon name={icon} size={22} color={iconColor} />}
      <View className="flex-1">
        <Text variant="caption">{label}</Text>
        <Text variant="bodyBold">{value}</Text>
        {hint ? <Text variant="footnote">{hint}</Text> : null}
      </View>
    </>
  );

  return (
    <View className="flex-row items-center border-b border-divider">
      {onPress ? (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          className={`${CONTENT_CLASSES} active:opacity-70`}
        >
          {content}
          <Icon name="chevron-forward" size={18} color="secondary" />
        </Pressable>
      ) : (
        <View accessible className={CONTENT_CLASSES}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}
