import { expect, test } from 'vitest';

import { createRandomSource } from '../../../../dev/simulation/randomSource';
import { createLinkedDevices } from '../../../test-utils/linkedDevices';
import { deliverFix } from '../../../test-utils/walking';

/** 50 seeds of 200 items each: 10,000 items. */
const SEEDS = Array.from({ length: 50 }, (_, index) => index + 1);
const HUNTS_PER_RUN = 4;
const ITEMS_PER_HUNT = 50;
const FAULT_RATES = { drop: 0.2, duplicate: 0.2, reorder: 0.2 };
/** Per storage or link call, once before it and once after it. */
const CRASH_PROBABILITY = 0.002;
const RANGE_CHANGE_PROBABILITY = 0.1;
const UNDO_PROBABILITY = 0.1;

function createFaultRun(devices, random) {
  const hasChance = (probability) => random.getFloat(0, 1) < probability;
  const expectedHuntIds = new Map();
  /** Every message that reached the watch's disk, which is the truth even after a crash. */
  const savedMessagesById = new Map();
  const getLastSavedMessage = () => [...savedMessagesById.values()].at(-1);
  devices.watchStorage.beforeWrite = (_key, value) => {
    const message = JSON.parse(value).outbox.entries.at(-1)?.message;
    if (message) savedMessagesById.set(message.id, message);
  };

  /** Repeats the gesture until the watch has saved it, as a user who felt no pulse would. */
  async function logItem(huntId) {
    const previousItem = getLastSavedMessage();
    let item = previousItem;
    while (item?.id === previousItem?.id) {
      await devices.relaunchCrashedApps();
      await devices.logItem(random.pickItem(['flag', 'find']));
      item = getLastSavedMessage();
    }
    if (hasChance(UNDO_PROBABILITY)) await devices.undoLastItem();
    const isUndone = getLastSavedMessage().type === 'undo';
    if (!isUndone) expectedHuntIds.set(item.id, huntId);
  }

  async function runHunt() {
    const hunt = await devices.startHunt();
    devices.shouldCrash = () => hasChance(CRASH_PROBABILITY);
    for (let itemIndex = 0; itemIndex < ITEMS_PER_HUNT; itemIndex += 1) {
      if (hasChance(RANGE_CHANGE_PROBABILITY)) {
        await devices.setLinkStatus(random.pickItem(['linked', 'linked', 'outOfRange']));
      }
      await devices.advanceBy(2000);
      await logItem(hunt.id);
    }
    devices.shouldCrash = () => false;
    await devices.relaunchCrashedApps();
    await devices.advanceBy(2000);
    // A fix resumes a hunt that a crash interrupted.
    await deliverFix(devices);
    await devices.endHunt();
  }

  return { expectedHuntIds, runHunt };
}

/** Runs several hunts under faults, then reconnects over a faultless link. */
async function runWithFaults(seed) {
  const devices = await createLinkedDevices(seed);
  const run = createFaultRun(devices, createRandomSource(seed));
  devices.link.faultRates = FAULT_RATES;
  for (let huntIndex = 0; huntIndex < HUNTS_PER_RUN; huntIndex += 1) await run.runHunt();

  await devices.deliverWithoutFaults();
  await devices.launchPhone();
  return { devices, ...run };
}

test.each(SEEDS)(
  'stores each item once, in its hunt, despite faults and crashes (seed %i)',
  async (seed) => {
    const { devices, expectedHuntIds } = await runWithFaults(seed);

    const finds = devices.getRecords('find');
    const records = [...finds, ...devices.getRecords('flag')];
    expect(devices.restartCount).toBeGreaterThan(0);
    expect(records.map(({ id, huntId }) => [id, huntId]).sort()).toEqual(
      [...expectedHuntIds].sort(),
    );
    expect(new Set(finds.map(({ findNumber }) => findNumber)).size).toBe(finds.length);
    expect(devices.getWatchState().outbox.entries).toEqual([]);
  },
);
