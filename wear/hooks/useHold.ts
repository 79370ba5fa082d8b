import { useEffect, useRef, useState } from 'react';
import type { PressableProps } from 'react-native';

import { useWearServices } from './useWearServices';

export const HOLD_DURATION_MS = 1200;
/** A sleeve that drags across the display is no hold. */
const MAX_MOVEMENT_DP = 24;

interface Hold {
  /** On the monotonic clock. Null while nothing is held. */
  startedAtMs: number | null;
  /** The props of a `Pressable` that calls `onComplete` once one pointer has held it. */
  buildHoldProps(onComplete: () => void): Omit<PressableProps, 'style' | 'children'>;
}

export function useHold(): Hold {
  const { clock } = useWearServices();
  const [hold, setHold] = useState<{ startedAtMs: number; onComplete(): void } | null>(null);
  const origin = useRef({ x: 0, y: 0 });

  useEffect(
    () => (hold ? clock.startTimeout(hold.onComplete, HOLD_DURATION_MS) : undefined),
    [clock, hold],
  );

  return {
    startedAtMs: hold?.startedAtMs ?? null,
    buildHoldProps: (onComplete) => ({
      accessibilityActions: [{ name: 'activate' }],
      onAccessibilityAction: onComplete,
      onPressIn({ nativeEvent: { pageX, pageY } }) {
        origin.current = { x: pageX, y: pageY };
        setHold({ startedAtMs: clock.getMonotonicMs(), onComplete });
      },
      onPressMove({ nativeEvent: { pageX, pageY } }) {
        const { x, y } = origin.current;
        if (Math.hypot(pageX - x, pageY - y) > MAX_MOVEMENT_DP) setHold(null);
      },
      onTouchStart({ nativeEvent: { touches } }) {
        if (touches.length > 1) setHold(null);
      },
      onPressOut: () => setHold(null),
    }),
  };
}
