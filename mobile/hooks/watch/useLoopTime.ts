import { useEffect } from 'react';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Runs from 0 to `durationMs` and repeats. Under reduced motion it stays at `stillFrameMs`. */
export function useLoopTime(durationMs: number, stillFrameMs: number): SharedValue<number> {
  const isMotionReduced = useReducedMotion();
  const timeMs = useSharedValue(isMotionReduced ? stillFrameMs : 0);

  useEffect(() => {
    if (isMotionReduced) return;
    const loop = withTiming(durationMs, { duration: durationMs, easing: Easing.linear });
    timeMs.set(withRepeat(loop, -1));
  }, [durationMs, isMotionReduced, timeMs]);

  return timeMs;
}
