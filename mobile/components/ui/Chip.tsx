import { COLORS, type Tone } from '@furrow/theme';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { playHaptic } from '../../utils/haptics';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio button. Omit it for a chip that only runs an action. */
  isSelected?: boolean;
  /** The color of the dot, and of the fill while selected. */
  tone?: Tone;
  /** A dot that keeps its color while selected. */
  dotColor?: string;
  icon?: IconName;
  onLayout?: ViewProps['onLayout'];
}

export function Chip({
  label,
  onPress,
  isSelected,
  tone,
  dotColor,
  icon,
  onLayout,
}: ChipProps): ReactElement {
  const isLargeText = useIsLargeText();
  const fillColor = isSelected ? (tone ?? 'primary') : 'surface';
  const contentColor = isSelected ? 'background' : 'foreground';
  const dotFill = tone ? COLORS[isSelected ? 'background' : tone] : dotColor;

  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      onLayout={onLayout}
      className="max-w-full py-1 active:opacity-70"
    >
      <View
        className="min-h-10 min-w-12 flex-row items-center justify-center gap-2 rounded-card px-4 py-1"
        style={{ backgroundColor: COLORS[fillColor] }}
      >
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <Text
          variant="labelBold"
          color={contentColor}
          numberOfLines={isLargeText ? 2 : 1}
          className="shrink"
        >
          {label}
        </Text>
        {dotFill && <View className="h-2 w-2 rounded-full" style={{ backgroundColor: dotFill }} />}
      </View>
    </Pressable>
  );
}
