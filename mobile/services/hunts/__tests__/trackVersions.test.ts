import { FIGURES_VERSION } from '@furrow/core';
import { expect, test, vi } from 'vitest';

import {
  restartTestApp,
  TEST_START_MS,
  throwStorageError,
} from '../../../test-utils/createTestApp';
import { createRecordingApp, walkNorth } from '../../../test-utils/walking';

/** A 60 m walk, a pause of 100 s and a 30 m walk. */
async function createFinishedApp() {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 60 });
  await app.recordingService.pauseHunt();
  app.adapters.clock.advanceBy(100_000);
  await app.recordingService.resumeHunt();
  await walkNorth(app, { northM: 60, distanceM: 30 });
  return { ...app, hunt: await app.recordingService.endHunt() };
}

function shortenTrack(track) {
  return { ...track, endedAtMs: TEST_START_MS + 30_000 };
}

function getFileNames({ adapters }) {
  return [...adapters.fileStore.contentsByPath.keys()].map((path) => path.split('/').at(-1));
}

test('gives a revised track its own times and figures', async () => {
  const { hunt, recordingService } = await createFinishedApp();

  expect(await recordingService.reviseTrack(hunt.id, shortenTrack)).toMatchObject({
    endedAt: '2027-01-02T09:00:30.000Z',
    distanceM: expect.closeTo(30, 0),
    pausedSeconds: 0,
  });
});

test('replaces the file with one under a new key', async () => {
  const app = await createFinishedApp();

  const { trackKey } = await app.recordingService.reviseTrack(app.hunt.id, shortenTrack);

  expect(trackKey).not.toBe(app.hunt.trackKey);
  expect(getFileNames(app)).toEqual([trackKey]);
});

test('keeps only the previous file when the record cannot be written', async () => {
  const app = await createFinishedApp();
  app.adapters.keyValueStore.beforeWrite = throwStorageError;

  await expect(app.recordingService.reviseTrack(app.hunt.id, shortenTrack)).rejects.toThrow();

  expect(getFileNames(app)).toEqual([app.hunt.trackKey]);
});

test('recomputes outdated figures after a launch, without a new edit time', async () => {
  const app = await createFinishedApp();
  const changes = { figuresVersion: 1, distanceM: 1, pausedSeconds: 0 };
  const { id, updatedAt } = await app.account.repository.updateRecord('hunt', app.hunt.id, changes);
  const { account, adapters } = await restartTestApp(app);

  adapters.clock.advanceBy(10_000);

  await vi.waitFor(() =>
    expect(account.repository.getRecord('hunt', id)).toMatchObject({
      distanceM: expect.closeTo(90, 0),
      pausedSeconds: 100,
      figuresVersion: FIGURES_VERSION,
      updatedAt,
    }),
  );
});
