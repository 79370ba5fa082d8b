import {
  formatTrackEntries,
  getDistanceM,
  isAccurateFix,
  MS_PER_MINUTE,
  type LocationFix,
} from '@furrow/core';

import type { ServiceAdapters } from '../../adapters/adapters';
import type { LocationService } from '../location/locationService';
import { createDeviceState, type DeviceStates } from '../storage/storedState';
import { createFixSampler } from './fixSampler';
import {
  POSTPONE_INTERVAL_MS,
  scheduleStallNotification,
  STALL_TIMEOUT_MS,
} from './stallNotification';

const MAX_CHECKPOINT_AGE_MS = POSTPONE_INTERVAL_MS + MS_PER_MINUTE;
/** More than a walk covers in `MAX_CHECKPOINT_AGE_MS`. */
const MAX_CHECKPOINT_DISTANCE_M = 500;

type Checkpoint = NonNullable<DeviceStates['recordingCheckpoint']>;

function isSameWalk({ fix: checkpointFix, expiresAtMs }: Checkpoint, fix: LocationFix): boolean {
  const ageMs = fix.recordedAtMs - checkpointFix.recordedAtMs;
  const isOnTime = ageMs >= 0 && ageMs < MAX_CHECKPOINT_AGE_MS && fix.recordedAtMs < expiresAtMs;
  return isOnTime && getDistanceM(checkpointFix, fix) <= MAX_CHECKPOINT_DISTANCE_M;
}

/**
 * Returns a function that appends fixes to the recording hunt's file without opening the account.
 * It resolves to false, and appends nothing, when the fixes do not continue the checkpoint's walk.
 */
export function createHeadlessRecorder(
  { fileStore, keyValueStore, notifier }: ServiceAdapters,
  locationService: LocationService,
): (fixes: readonly LocationFix[]) => Promise<boolean> {
  const checkpointState = createDeviceState(keyValueStore, 'recordingCheckpoint');
  const sampler = createFixSampler();

  async function advanceCheckpoint(checkpoint: Checkpoint): Promise<void> {
    const fix = locationService.getCurrentFix();
    if (!fix || fix.recordedAtMs - checkpoint.fix.recordedAtMs < POSTPONE_INTERVAL_MS) return;
    const dueAtMs = fix.recordedAtMs + POSTPONE_INTERVAL_MS + STALL_TIMEOUT_MS;
    await scheduleStallNotification(notifier, dueAtMs);
    await checkpointState.writeState({ ...checkpoint, fix });
  }

  return async (fixes) => {
    const checkpoint = await checkpointState.loadState();
    if (!checkpoint) return false;
    if (!fixes.filter(isAccurateFix).every((fix) => isSameWalk(checkpoint, fix))) return false;

    const text = formatTrackEntries(sampler.sampleFixes(fixes));
    if (text !== '') await fileStore.appendText(checkpoint.trackPath, text);
    await advanceCheckpoint(checkpoint);
    return true;
  };
}
