import { describe, expect, test } from 'vitest';

import { createHuntingDevices, NO_WATCH_FIX } from '../../test-utils/linkedDevices';
import { failEachWrite, WRITE_FAULTS } from './writeFaults';

function getStoredIds(devices) {
  const records = [...devices.getRecords('find'), ...devices.getRecords('flag')];
  return records.map(({ id }) => id).sort();
}

/** Queues an undone flag, a flag, a find without a position and a find, and then reconnects. */
async function mergeQueueAndRestart(fault) {
  const devices = await createHuntingDevices();
  await devices.setLinkStatus('outOfRange');
  await devices.logItem('flag');
  await devices.undoLastItem();
  const items = [
    await devices.logItem('flag'),
    await devices.logItem('find', NO_WATCH_FIX),
    await devices.logItem('find'),
  ];

  const reconnectWatch = () => devices.setLinkStatus('linked');
  await fault.injectInto(devices.adapters, reconnectWatch, devices.phoneProcess.kill);
  await devices.launchPhone();
  return { devices, expectedIds: items.map(({ id }) => id).sort() };
}

describe.each(WRITE_FAULTS)('$name at each write', (faultType) => {
  test('stores each item that was not undone exactly once', () =>
    failEachWrite(faultType, async (fault) => {
      const { devices, expectedIds } = await mergeQueueAndRestart(fault);

      expect(getStoredIds(devices)).toEqual(expectedIds);
    }));

  test('gives each find its own number', () =>
    failEachWrite(faultType, async (fault) => {
      const { devices } = await mergeQueueAndRestart(fault);

      const finds = devices.getRecords('find');
      expect(new Set(finds.map(({ findNumber }) => findNumber)).size).toBe(2);
    }));

  test('acknowledges every message', () =>
    failEachWrite(faultType, async (fault) => {
      const { devices } = await mergeQueueAndRestart(fault);

      expect(devices.getWatchState().outbox.entries).toEqual([]);
    }));
});
