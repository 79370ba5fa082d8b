import { Vibration } from 'react-native';

import type { VibrationPattern, Vibrator } from '../vibrator';

/** Alternating off and on durations, long enough to feel while swinging a detector. */
const PATTERN_DURATIONS_MS: Record<VibrationPattern, number[]> = {
  flag: [0, 160],
  find: [0, 160, 120, 160],
  undo: [0, 40, 60, 40, 60, 40],
  unlock: [0, 40],
  failure: [0, 900],
};

export const nativeVibrator: Vibrator = {
  playPattern: (pattern) => Vibration.vibrate(PATTERN_DURATIONS_MS[pattern]),
};
