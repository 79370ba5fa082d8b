import { isFixEntry, MS_PER_HOUR, parseTrackFile, sortEntries } from '@furrow/core';
import { expect, test, vi } from 'vitest';

import { recordFixBatch } from '../../../../dev/replay/headlessHunt';
import { createRandomSource } from '../../../../dev/simulation/randomSource';
import { backUpUser } from '../../../../server/test-utils/backUpUser';
import { listUserFiles } from '../../../../server/test-utils/mediaFiles';
import {
  dropConnections,
  getStatus,
  reconnectPhone,
  restartPhone,
  setUpTimedSyncServer,
  syncPhones,
  waitUntilIdle,
} from '../../../test-utils/syncedApps';
import { buildFix, buildWalkFixes } from '../../../test-utils/walking';
import { createWriteFault } from '../../__tests__/writeFaults';
import { getMediaPath } from '../../media/mediaPaths';

const SEEDS = Array.from({ length: Number(process.env.SEED_COUNT ?? 2) }, (_, index) => index + 1);
const STEP_COUNT = 60;
/** Only the phone at the same index edits each of these. */
const UNCONTESTED_FIELDS = ['notes', 'siteName', 'detectorDescription'];

const { server, signInPhone, advanceClocks } = await setUpTimedSyncServer();

function getHunt({ account }) {
  return account.stores.hunt.getState().getAll()[0];
}

/** Empty when the hunt's file is not on `phone`. */
function readEntries(phone) {
  const path = getMediaPath(phone.account.userId, getHunt(phone).trackKey);
  return sortEntries(parseTrackFile(phone.adapters.fileStore.contentsByPath.get(path) ?? ''));
}

function readFixes(phone) {
  return readEntries(phone).filter(isFixEntry);
}

/** A trim spares a pause of its `entries`, where it has displayed nothing to erase. */
function isErasedByTrim({ recordedAtMs: atMs }, { entries, previousRange, range }) {
  const isWithin = ({ startMs, endMs }) => atMs >= startMs && atMs <= endMs;
  const isInPause =
    entries.findLast(({ recordedAtMs }) => recordedAtMs <= atMs)?.type === 'pause' &&
    entries.find(({ recordedAtMs }) => recordedAtMs >= atMs)?.type === 'resume';
  return isWithin(previousRange) && !isWithin(range) && !isInPause;
}

function listFixNames(fixes) {
  return [...new Set(fixes.map(({ type, recordedAtMs }) => `${recordedAtMs} ${type}`))].sort();
}

async function walkNorth({ phone, phones }) {
  const fixes = buildWalkFixes(phone, { distanceM: 12 }).slice(1);
  await recordFixBatch(phone.adapters, phone.account.recordingService, fixes);
  advanceClocks(
    phones.filter((other) => other !== phone),
    12_000,
  );
}

/** Each edit also records its result in `expected`. */
function listEdits(step) {
  const { phone, phoneIndex, random, stepIndex, expected } = step;
  const { huntCorrectionService, recordingService, repository } = phone.account;
  const { id, startedAt, endedAt } = getHunt(phone);
  const [startedAtMs, endedAtMs] = [startedAt, endedAt].map(Date.parse);

  async function editField() {
    const changes = { [UNCONTESTED_FIELDS[phoneIndex]]: `Edit ${stepIndex}` };
    await repository.updateRecord('hunt', id, changes);
    Object.assign(expected.fields, changes);
  }
  function addWatchFix() {
    const recordedAtMs = random.pickItem(readFixes(phone)).recordedAtMs - random.getInteger(1, 900);
    const fix = { ...buildFix(phone, { recordedAtMs }), type: 'watchFix' };
    return recordingService.addWatchEntries(id, [fix]);
  }
  async function trimHunt() {
    const startMs = startedAtMs + random.pickItem([0, 0, 2000]);
    const endMs = endedAtMs - random.pickItem([0, 3000, 6000]);
    if (startMs >= endMs) return;
    const previousRange = { startMs: startedAtMs, endMs: endedAtMs };
    const trim = { entries: readEntries(phone), previousRange, range: { startMs, endMs } };
    await huntCorrectionService.trimHunt(id, trim.range);
    expected.trims.push(trim);
  }
  async function resumeHunt() {
    const { status } = recordingService.store.getState();
    if (endedAt) await recordingService.reopenHunt(id);
    else if (status !== 'recording') await recordingService.resumeHunt();
    await walkNorth(step);
  }
  const endHunt = () => recordingService.endHunt();

  if (recordingService.store.getState().huntId) {
    return [editField, addWatchFix, resumeHunt, endHunt, endHunt];
  }
  const canRevise = endedAt && readFixes(phone).length > 0;
  return canRevise ? [editField, addWatchFix, trimHunt, resumeHunt] : [editField];
}

function listFaults(step) {
  const { phones, phone, phoneIndex, random, backups } = step;
  const { apiClient, clock, connectivity } = phone.adapters;
  const lostPath = random.pickItem(['/sync/push', '/sync/pull', '/media']);

  async function killAtRandomWrite() {
    const action = random.pickItem([...listEdits(step), () => syncPhones(phone)]);
    const fault = createWriteFault({ isFatal: true }, random.getInteger(0, 12));
    await fault.injectInto(phone.adapters, async (runUserAction) => {
      await runUserAction(action);
      await waitUntilIdle(phone);
    });
    step.expected.fixes.push(...readFixes(phone));
    phones[phoneIndex] = await restartPhone(phone);
  }
  async function restoreOrBackUp() {
    if (backups.length > 0) await backups.pop()();
    else backups.push(await backUpUser(server, phone.account.userId));
  }

  return [
    () => syncPhones(phone),
    () => syncPhones(phone),
    () => connectivity.setIsOnline(!connectivity.hasNetwork),
    () =>
      (apiClient[random.pickItem(['beforeRequest', 'afterResponse'])] = dropConnections(lostPath)),
    () =>
      clock.advanceBy(
        random.getInteger(-1, 1) * random.getInteger(1, random.pickItem([30_000, MS_PER_HOUR])),
      ),
    killAtRandomWrite,
    killAtRandomWrite,
    restoreOrBackUp,
  ];
}

async function runRandomSteps(phones, seed) {
  const random = createRandomSource(seed);
  const expected = { fields: {}, fixes: readFixes(phones[0]), trims: [] };
  const backups = [];

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const phoneIndex = random.getInteger(0, phones.length - 1);
    const phone = phones[phoneIndex];
    const step = { phones, phone, phoneIndex, random, stepIndex, expected, backups };
    await random.pickItem(random.pickItem([listEdits, listFaults])(step))();
    expected.fixes.push(...readFixes(phones[phoneIndex]));
    // Without these waits, the timing of requests would make a seed irreproducible.
    for (const otherPhone of phones) await waitUntilIdle(otherPhone);
    advanceClocks([], 1000);
    for (const otherPhone of phones) {
      otherPhone.adapters.clock.advanceBy(1000);
      await waitUntilIdle(otherPhone);
    }
  }
  return expected;
}

async function recordOnThreePhones() {
  const phone = await signInPhone();
  const phones = [phone, await signInPhone(phone.email), await signInPhone(phone.email)];
  await phone.account.recordingService.startHunt();
  for (let walkIndex = 0; walkIndex < 3; walkIndex += 1) await walkNorth({ phone, phones });
  await phone.account.recordingService.endHunt();
  await syncPhones(...phones);
  return phones;
}

test.each(SEEDS)(
  'keeps exactly the untrimmed fixes of three phones through kills, outages and restores (seed %i)',
  async (seed) => {
    vi.spyOn(console, 'warn').mockImplementation(() => undefined);
    const phones = await recordOnThreePhones();
    const { fields, fixes, trims } = await runRandomSteps(phones, seed);

    for (const phone of phones) {
      const { apiClient } = phone.adapters;
      apiClient.beforeRequest = apiClient.afterResponse = () => undefined;
      await phone.account.recordingService.endActiveHunt();
      fixes.push(...readFixes(phone));
      await reconnectPhone(phone);
    }
    await syncPhones(...phones, ...phones, ...phones);

    const expectedFixes = fixes.filter((fix) => !trims.some((trim) => isErasedByTrim(fix, trim)));
    const { userId } = phones[0].account;
    const hunt = getHunt(phones[0]);
    expect(hunt).toMatchObject(fields);
    for (const phone of [...phones, await signInPhone(phones[0].email)]) {
      expect(getHunt(phone)).toEqual(hunt);
      expect([...phone.adapters.fileStore.contentsByPath.keys()]).toEqual([
        getMediaPath(userId, hunt.trackKey),
      ]);
      expect(listFixNames(readFixes(phone))).toEqual(listFixNames(expectedFixes));
      expect(getStatus(phone)).toBe('synced');
    }
    expect(listUserFiles(server, userId)).toEqual([hunt.trackKey]);
  },
);
