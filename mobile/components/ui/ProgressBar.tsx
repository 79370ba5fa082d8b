import { COLORS, type ColorName } from '@furrow/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  color?: ColorName;
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  color = 'accent',
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-hairline"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: COLORS[color] }}
      />
    </View>
  );
}
