import { beforeEach, describe, expect, test } from 'vitest';

import { listUserFiles } from '../../../../../server/test-utils/mediaFiles';
import { finishHunts } from '../../../../test-utils/finishHunts';
import { FIELD_RANGE, recordForgottenHunt } from '../../../../test-utils/forgottenHunt';
import { logFind, setUpSyncServer, syncPhones } from '../../../../test-utils/syncedApps';
import { buildWalkFixes, walkNorth } from '../../../../test-utils/walking';
import { getMediaDirectory } from '../../../media/mediaPaths';

const { server, signInPhone } = await setUpSyncServer();
const { pool } = server.dependencies;
const POLL_OPTIONS = { timeout: 20_000 };

function listMediaFiles({ account, adapters }) {
  return adapters.fileStore.listFileNames(getMediaDirectory(account.userId));
}

/** Records a hunt on `first`, and downloads its track to a second phone. */
async function recordOnTwoPhones(first) {
  const hunt = await recordForgottenHunt(first, 20);
  await syncPhones(first);
  const second = await signInPhone(first.email);
  expect(await second.account.syncService.fetchMedia(hunt.trackKey)).toBe('available');
  return { first, second, hunt };
}

test('keeps only the trimmed track on the server and on both phones', async () => {
  const { first, second, hunt } = await recordOnTwoPhones(await signInPhone());

  const { trackKey } = await second.account.huntCorrectionService.trimHunt(hunt.id, FIELD_RANGE);
  await syncPhones(second, first);
  await first.account.syncService.fetchMedia(trackKey);

  expect(listUserFiles(server, first.account.userId)).toEqual([trackKey]);
  expect(await listMediaFiles(first)).toEqual([trackKey]);
  expect(await listMediaFiles(second)).toEqual([trackKey]);
});

test('syncs the whole trail of a hunt that is resumed on another phone', async () => {
  const { first, second, hunt } = await recordOnTwoPhones(await signInPhone());
  second.adapters.clock.advanceBy(30 * 60_000);
  await second.account.recordingService.reopenHunt(hunt.id);
  await syncPhones(second, first);
  await walkNorth(second, { distanceM: 60 });

  const { trackKey } = await second.account.recordingService.endHunt();
  await syncPhones(second, first);
  await first.account.syncService.fetchMedia(trackKey);

  const { figures } = await first.account.huntService.loadTrack(hunt.id);
  expect(figures.distanceM - hunt.distanceM).toBeCloseTo(60, 0);
});

describe('contributions', () => {
  beforeEach(() => pool.query('DELETE FROM contributions'));

  async function listLatitudes() {
    return (await pool.query('SELECT lat FROM contributions')).rows.map(({ lat }) => Number(lat));
  }

  async function signInContributor() {
    const phone = await signInPhone();
    await phone.account.contributionService.grantConsent();
    return phone;
  }

  async function contributeForgottenHunt() {
    const phones = await recordOnTwoPhones(await signInContributor());
    await expect.poll(listLatitudes, POLL_OPTIONS).toEqual([51.95]);
    return phones;
  }

  test('replaces that of a hunt which another phone trims', async () => {
    const { first, second, hunt } = await contributeForgottenHunt();

    await second.account.huntCorrectionService.trimHunt(hunt.id, FIELD_RANGE);
    await syncPhones(second, first);

    await expect.poll(listLatitudes, POLL_OPTIONS).toEqual([51.97]);
  });

  test('withdraws that of a resumed hunt', async () => {
    const { first, hunt } = await contributeForgottenHunt();

    await first.account.recordingService.reopenHunt(hunt.id);

    await expect.poll(listLatitudes, POLL_OPTIONS).toEqual([]);
  });

  test('withdraws that of a deleted hunt', async () => {
    const { first, hunt } = await contributeForgottenHunt();

    await first.account.huntService.deleteHunt(hunt.id);

    await expect.poll(listLatitudes, POLL_OPTIONS).toEqual([]);
  });

  test('makes one when the trail arrives from the watch after the end', async () => {
    const phone = await signInContributor();
    const { recordingService } = phone.account;
    const { id } = await recordingService.startHunt();
    const fixes = buildWalkFixes(phone, { distanceM: 30 });
    phone.adapters.clock.advanceBy(30_000);
    await recordingService.endHunt();

    await recordingService.addWatchEntries(
      id,
      fixes.map((fix) => ({ ...fix, type: 'watchFix' })),
    );

    await expect.poll(listLatitudes, POLL_OPTIONS).toEqual([51.97]);
  });

  test('counts a find that arrives after the end', async () => {
    const phone = await signInContributor();
    await finishHunts(phone);
    await expect.poll(listLatitudes, POLL_OPTIONS).toHaveLength(1);

    await logFind(phone, { huntId: phone.account.stores.hunt.getState().getAll()[0].id });

    await expect
      .poll(() => pool.query('SELECT find_count FROM contributions'), POLL_OPTIONS)
      .toMatchObject({ rows: [{ find_count: 1 }] });
  });

  test('makes none for an empty hunt', async () => {
    const phone = await signInContributor();
    const { recordingService } = phone.account;
    await recordingService.startHunt();
    await walkNorth(phone, { northM: 5000, distanceM: 6, speedMps: 0.25 });
    await recordingService.endHunt();

    await finishHunts(phone);

    await expect.poll(listLatitudes, POLL_OPTIONS).toEqual([51.97]);
  });
});
