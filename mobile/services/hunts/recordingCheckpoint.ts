import { MS_PER_MINUTE, type AccurateFix } from '@furrow/core';

import type { AccountContext } from '../accountContext';
import { getMediaPath } from '../media/mediaPaths';
import { createDeviceState } from '../storage/storedState';

/** The account must open this often, because only its live track shows that a reminder is due. */
const CHECKPOINT_LIFETIME_MS = 30 * MS_PER_MINUTE;

interface CheckpointWriter {
  saveCheckpoint(fix: AccurateFix): Promise<void>;
  clearCheckpoint(): Promise<void>;
}

/** While a checkpoint is stored, `createHeadlessRecorder` may append to the track file. */
export function createCheckpointWriter(
  { adapters, errorLog, userId }: AccountContext,
  trackKey: string,
): CheckpointWriter {
  const { writeState } = createDeviceState(adapters.keyValueStore, 'recordingCheckpoint');
  const logError = (error: unknown): void => errorLog.logError('writeCheckpoint', error);

  return {
    saveCheckpoint: ({ lat, lon, recordedAtMs }) =>
      writeState({
        trackPath: getMediaPath(userId, trackKey),
        fix: { lat, lon, recordedAtMs },
        expiresAtMs: recordedAtMs + CHECKPOINT_LIFETIME_MS,
      }).catch(logError),

    clearCheckpoint: () => writeState(null).catch(logError),
  };
}

/** A process that is killed while it ends a hunt leaves the checkpoint, which holds a fix. */
export async function deleteStaleCheckpoint({ adapters, errorLog }: AccountContext): Promise<void> {
  await createDeviceState(adapters.keyValueStore, 'recordingCheckpoint')
    .updateState(() => null)
    .catch((error: unknown) => errorLog.logError('deleteStaleCheckpoint', error));
}
