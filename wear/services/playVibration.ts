import { DEFAULT_WATCH_SETTINGS } from '@furrow/core';

import type { VibrationPattern } from '../adapters/vibrator/vibrator';
import type { WearContext } from './wearContext';

/** A failure vibrates even with haptics off, because the user would otherwise walk on. */
export function playVibration({ adapters, store }: WearContext, pattern: VibrationPattern): void {
  const settings = store.getState().outbox.huntState?.settings ?? DEFAULT_WATCH_SETTINGS;
  if (settings.isHapticsEnabled || pattern === 'failure') adapters.vibrator.playPattern(pattern);
}
