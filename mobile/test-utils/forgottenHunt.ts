import { MS_PER_MINUTE } from '@furrow/core';

import { recordFixBatch } from '../../dev/replay/headlessHunt';
import { simulateForgottenHunt } from '../../dev/simulation/simulateForgottenHunt';
import { TEST_START_MS } from './createTestApp';
import { FIELD_ORIGIN } from './walking';

export const FIELD_RANGE = { startMs: TEST_START_MS, endMs: TEST_START_MS + 7 * MS_PER_MINUTE };
/** The field is north of this latitude, and every later fix is south of it. */
export const FIELD_SOUTH_LAT = FIELD_ORIGIN.lat - 0.0001;
export const HOME_POSITION = { lat: 51.9288, lon: -1.34 };

/** In the field from 09:00 to 09:07, at home from 09:16, and ended after `durationMinutes`. */
export async function recordForgottenHunt({ account, adapters }, durationMinutes = 136) {
  const fixes = simulateForgottenHunt(FIELD_ORIGIN, TEST_START_MS).filter(
    ({ recordedAtMs }) => recordedAtMs <= TEST_START_MS + durationMinutes * MS_PER_MINUTE,
  );
  await account.recordingService.startHunt({ siteName: 'Long Meadow' });
  await recordFixBatch(adapters, account.recordingService, fixes);
  return account.recordingService.endHunt();
}
