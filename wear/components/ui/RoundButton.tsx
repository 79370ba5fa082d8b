import { COLORS, type Tone } from '@furrow/theme';
import type { ReactElement } from 'react';

import { useScale } from '../../hooks/useScale';
import { WearButton } from './WearButton';
import { WearIcon, type WearIconName } from './WearIcon';
import { WearText } from './WearText';

interface RoundButtonProps {
  icon: WearIconName;
  label: string;
  /** Without one, the button is gray. */
  tone?: Tone;
  /** With the default, three fit across the middle of the display. */
  diameter?: number;
  onPress(): void;
}

/** Large text widens it into a pill. */
export function RoundButton({
  icon,
  label,
  tone,
  diameter = 54,
  onPress,
}: RoundButtonProps): ReactElement {
  const scale = useScale();
  const contentColor = tone ? 'background' : 'foreground';
  const style = {
    minWidth: diameter * scale,
    minHeight: diameter * scale,
    paddingHorizontal: 4 * scale,
    paddingBottom: 3 * scale,
    borderRadius: diameter * scale,
    backgroundColor: COLORS[tone ?? 'selection'],
  };

  return (
    <WearButton style={style} onPress={onPress}>
      <WearIcon name={icon} size={18} color={contentColor} />
      <WearText variant="smallLabel" color={contentColor}>
        {label}
      </WearText>
    </WearButton>
  );
}
