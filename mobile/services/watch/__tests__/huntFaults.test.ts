import { formatTimestamp, sortByTime } from '@furrow/core';
import { expect, test } from 'vitest';

import { createRandomSource } from '../../../../dev/simulation/randomSource';
import { createLinkedDevices } from '../../../test-utils/linkedDevices';
import { buildFix, deliverFix } from '../../../test-utils/walking';
import { getQueuedMessages, readWatchFixTimes, runOnWatch } from '../../../test-utils/watchHunts';

const SEEDS = Array.from({ length: 12 }, (_, index) => index + 1);
const HUNTS_PER_RUN = 3;
const STEPS_PER_HUNT = 120;
const STEP_DURATION_MS = 5000;
const FAULT_RATES = { drop: 0.2, duplicate: 0.2, reorder: 0.2 };
/** Per storage or link call, once before it and once after it. */
const CRASH_PROBABILITY = 0.003;
const PROBABILITIES_PER_STEP = { rangeChange: 0.04, item: 0.15, pause: 0.02 };

/** What reached the watch's disk, which is the truth even after a crash. */
function observeWatchStorage({ watchStorage }) {
  const fixTimesMs = new Set();
  const itemIds = new Set();
  watchStorage.beforeWrite = (key, json) => {
    if (!json) return;
    if (key.startsWith('v2/fix/')) fixTimesMs.add(JSON.parse(json)[0]);
    for (const { message } of JSON.parse(json).outbox?.entries ?? []) {
      if (['flag', 'find', 'trash'].includes(message.type)) itemIds.add(message.id);
    }
  };
  return { fixTimesMs, itemIds };
}

function createHuntRunner(devices, random) {
  const hasChance = (probability) => random.getFloat(0, 1) < probability;
  const getTimestamp = () => formatTimestamp(devices.adapters.clock.getNowMs());
  const saved = observeWatchStorage(devices);

  /** Repeats the action until the watch shows its result, as the user would after a crash. */
  async function changeStatus(methodName, expectedStatuses) {
    do {
      await runOnWatch(devices, methodName);
      await devices.relaunchCrashedApps();
    } while (!expectedStatuses.includes(devices.getWatchState().hunt?.status));
  }

  async function advanceBy(durationMs) {
    await devices.advanceBy(durationMs);
    await devices.relaunchCrashedApps();
  }

  /** The user is at the phone, so the watch is in range and delivers its queue first. */
  async function runOnPhone(methodName) {
    await devices.deliverWithoutFaults();
    await devices[methodName]();
    enableFaults();
  }

  async function startHunt(origin) {
    if (origin === 'phone') return runOnPhone('startHunt');
    if (origin === 'both') {
      await devices.deliverWithoutFaults();
      await devices.setLinkStatus('outOfRange');
      await devices.startHunt();
      enableFaults();
    }
    return changeStatus('startHunt', ['recording']);
  }

  function enableFaults() {
    devices.link.faultRates = FAULT_RATES;
    devices.shouldCrash = () => hasChance(CRASH_PROBABILITY);
  }

  /** Resolves to the hunt that the phone must end up with. */
  return async function runHunt() {
    enableFaults();
    const [fixOffset, itemOffset] = [saved.fixTimesMs.size, saved.itemIds.size];
    await startHunt(random.pickItem(['phone', 'watch', 'both']));
    const expected = { startedAt: getTimestamp(), pausedSeconds: 0 };

    for (let stepIndex = 0; stepIndex < STEPS_PER_HUNT; stepIndex += 1) {
      if (hasChance(PROBABILITIES_PER_STEP.rangeChange)) {
        await devices.setLinkStatus(random.pickItem(['linked', 'outOfRange']));
      }
      if (hasChance(PROBABILITIES_PER_STEP.item)) {
        await devices.logItem(random.pickItem(['flag', 'find', 'trash']));
      }
      if (hasChance(PROBABILITIES_PER_STEP.pause)) {
        await advanceBy(1000);
        await changeStatus('pauseHunt', ['paused']);
        await advanceBy(60_000);
        await changeStatus('resumeHunt', ['recording']);
        expected.pausedSeconds += 60;
      }
      await advanceBy(STEP_DURATION_MS);
      devices.watch.locationProvider.emitFix(buildFix(devices, { northM: stepIndex * 4 }));
      // Not awaited, because a delivery that crashes never resolves.
      void deliverFix(devices, { eastM: -200 });
      await advanceBy(0);
    }

    if (hasChance(0.3)) await runOnPhone('endHunt');
    else await changeStatus('endHunt', ['finished', undefined]);
    const endedAt = getTimestamp();
    await advanceBy(600_000);
    const itemIds = [...saved.itemIds].slice(itemOffset).sort();
    return { ...expected, endedAt, itemIds, fixTimesMs: [...saved.fixTimesMs].slice(fixOffset) };
  };
}

async function describeHunt(devices, hunt) {
  const { id, startedAt, endedAt, pausedSeconds } = hunt;
  const items = [...devices.getRecords('find'), ...devices.getRecords('flag')];
  const itemIds = items.filter(({ huntId }) => huntId === id).map((item) => item.id);
  const fixTimesMs = await readWatchFixTimes(devices, hunt);
  return { startedAt, endedAt, pausedSeconds, fixTimesMs, itemIds: itemIds.sort() };
}

test.each(SEEDS)(
  'stores whole hunts with each item and fix once, despite faults and crashes (seed %i)',
  async (seed) => {
    const devices = await createLinkedDevices(seed);
    const runHunt = createHuntRunner(devices, createRandomSource(seed));
    const expectedHunts = [];
    for (let index = 0; index < HUNTS_PER_RUN; index += 1) expectedHunts.push(await runHunt());

    await devices.deliverWithoutFaults();
    await devices.launchPhone();

    const hunts = sortByTime(devices.getRecords('hunt'), ({ startedAt }) => startedAt);
    const storedHunts = await Promise.all(hunts.map((hunt) => describeHunt(devices, hunt)));
    expect(devices.restartCount).toBeGreaterThan(0);
    expect(Math.min(...storedHunts.map(({ fixTimesMs }) => fixTimesMs.length))).toBeGreaterThan(
      100,
    );
    expect(storedHunts).toEqual(expectedHunts);
    expect(getQueuedMessages(devices)).toEqual([]);
  },
);
