import { setImmediate as flushPromises } from 'node:timers/promises';

import { describe, expect, test } from 'vitest';

import { createTestApp, restartTestApp, TEST_START_MS } from '../../../../test-utils/createTestApp';
import {
  FIELD_RANGE,
  FIELD_SOUTH_LAT,
  recordForgottenHunt,
} from '../../../../test-utils/forgottenHunt';
import { createRecordingApp, walkNorth } from '../../../../test-utils/walking';
import { failEachWrite, WRITE_FAULTS } from '../../../__tests__/writeFaults';
import { getMediaDirectory } from '../../../media/mediaPaths';

async function runAndRestart(app, fault, action) {
  await fault.injectInto(app.adapters, (runUserAction) => runUserAction(action));
  const restartedApp = await restartTestApp(app);
  await flushPromises();
  return { ...restartedApp, hunt: restartedApp.account.stores.hunt.getState().getAll()[0] };
}

async function trimAndRestart(fault) {
  const app = await createTestApp();
  const { id } = await recordForgottenHunt(app, 18);
  return runAndRestart(app, fault, () =>
    app.account.huntCorrectionService.trimHunt(id, FIELD_RANGE),
  );
}

function listMediaFiles({ account, adapters }) {
  return adapters.fileStore.listFileNames(getMediaDirectory(account.userId));
}

/** Every latitude in the phone's files and key-value store. */
function listStoredLatitudes({ adapters: { fileStore, keyValueStore } }) {
  const text = [...fileStore.contentsByPath.values(), ...keyValueStore.valuesByKey.values()].join();
  return text.match(/\b51\.9\d+(?=,)/g).map(Number);
}

describe.each(WRITE_FAULTS)('$name at each write', (faultType) => {
  test('of a trim leaves only the file that the hunt names', () =>
    failEachWrite(faultType, async (fault) => {
      const app = await trimAndRestart(fault);

      expect(await listMediaFiles(app)).toEqual([app.hunt.trackKey]);
    }));

  test('of a trim erases every trimmed position, unless the hunt is still whole', () =>
    failEachWrite(faultType, async (fault) => {
      const app = await trimAndRestart(fault);

      const hasTrimmedPosition = listStoredLatitudes(app).some((lat) => lat < FIELD_SOUTH_LAT);
      expect(hasTrimmedPosition).toBe(app.hunt.endedAt === '2027-01-02T09:18:00.000Z');
    }));

  test('of an end at an earlier time leaves only the file that the hunt names', () =>
    failEachWrite(faultType, async (fault) => {
      const recordingApp = await createRecordingApp();
      await walkNorth(recordingApp, { distanceM: 60 });

      const app = await runAndRestart(recordingApp, fault, () =>
        recordingApp.recordingService.endHunt({ atMs: TEST_START_MS + 30_000 }),
      );

      expect(await listMediaFiles(app)).toEqual([app.hunt.trackKey]);
    }));

  test('of a resume keeps the trail', () =>
    failEachWrite(faultType, async (fault) => {
      const app = await createRecordingApp();
      await walkNorth(app, { distanceM: 60 });
      const { id } = await app.recordingService.endHunt();

      const { account } = await runAndRestart(app, fault, () =>
        app.recordingService.reopenHunt(id),
      );
      await account.recordingService.endActiveHunt();

      expect((await account.huntService.loadTrack(id)).figures.distanceM).toBeCloseTo(60, 0);
    }));
});
