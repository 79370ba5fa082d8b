import { getElapsedSeconds } from '@furrow/core';
import { describe, expect, test } from 'vitest';

import { createTestApp, restartTestApp } from '../../test-utils/createTestApp';
import { buildFix, buildWalkFixes } from '../../test-utils/walking';
import { failEachWrite, PARTIAL_APPEND_FAULTS, WRITE_FAULTS } from './writeFaults';

/** Three batches, so that one append holds several lines. */
function buildWalkActions(app, startNorthM) {
  return [0, 12, 24].map((offsetM) => async () => {
    const fixes = buildWalkFixes(app, { northM: startNorthM + offsetM, distanceM: 12 });
    app.adapters.clock.advanceBy(12_000);
    await app.adapters.locationProvider.deliverFixes(fixes);
  });
}

function getRecordIds({ account }) {
  return ['hunt', 'flag'].flatMap((entity) =>
    account.stores[entity]
      .getState()
      .getAll()
      .map(({ id }) => id),
  );
}

/** Records 36 m, a flag, a pause and another 36 m, and restarts. `confirmed` is what the user saw. */
async function recordHuntAndRestart(fault) {
  const app = await createTestApp();
  const { flagService, recordingService } = app.account;
  const actions = [
    recordingService.startHunt,
    ...buildWalkActions(app, 0),
    () => flagService.createFlag(recordingService.store.getState().huntId, buildFix(app)),
    recordingService.pauseHunt,
    () => app.adapters.clock.advanceBy(60_000),
    recordingService.resumeHunt,
    ...buildWalkActions(app, 100),
    recordingService.endHunt,
  ];
  const confirmed = { recordIds: [], distanceM: 0 };

  await fault.injectInto(app.adapters, async (runUserAction) => {
    for (const action of actions) {
      await runUserAction(action);
      await runUserAction(() => {
        const { figures, hasUnsavedTrack } = recordingService.store.getState();
        const [hunt] = app.account.stores.hunt.getState().getAll();
        confirmed.recordIds = getRecordIds(app);
        if (!hasUnsavedTrack) confirmed.distanceM = Math.max(figures.distanceM, hunt.distanceM);
      });
    }
  });
  return { ...(await restartTestApp(app)), confirmed };
}

async function finishAndGetDistanceM({ account }) {
  await account.recordingService.endActiveHunt();
  return account.stores.hunt.getState().getAll()[0]?.distanceM ?? 0;
}

describe.each([...WRITE_FAULTS, ...PARTIAL_APPEND_FAULTS])('$name at each write', (faultType) => {
  test('keeps the confirmed hunt and flag, and no copy of either', () =>
    failEachWrite(faultType, async (fault) => {
      const app = await recordHuntAndRestart(fault);

      expect(getRecordIds(app)).toEqual(expect.arrayContaining(app.confirmed.recordIds));
      expect(getRecordIds(app).length).toBeLessThanOrEqual(2);
    }));

  test('keeps the distance that was shown as saved, and counts none twice', () =>
    failEachWrite(faultType, async (fault) => {
      const app = await recordHuntAndRestart(fault);

      const distanceM = await finishAndGetDistanceM(app);

      expect(distanceM).toBeGreaterThanOrEqual(app.confirmed.distanceM);
      expect(distanceM).toBeLessThanOrEqual(72);
    }));

  test('leaves the pause out of the restored timer', () =>
    failEachWrite(faultType, async (fault) => {
      const { account, adapters } = await recordHuntAndRestart(fault);

      const { periods } = account.recordingService.store.getState();

      expect(getElapsedSeconds(periods, adapters.clock.getNowMs())).toBeLessThanOrEqual(72);
    }));
});
