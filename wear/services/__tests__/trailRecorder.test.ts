import { describe, expect, test, vi } from 'vitest';

import { createTestWatch, HUNT, START_MS, USER_ID } from '../../test-utils/createTestWatch';

/** In seconds after `START_MS`. A chunk that was sent twice counts once, as on the phone. */
async function drainFixTimes(watch) {
  const chunks = (await watch.drainPhoneInbox()).filter(({ type }) => type === 'fixes');
  return chunks
    .flatMap(({ fixes }) => fixes.map(([recordedAtMs]) => (recordedAtMs - START_MS) / 1000))
    .sort((first, second) => first - second);
}

function buildSampleTimes(fixCount) {
  return Array.from({ length: fixCount }, (_value, index) => 3 * (index + 1));
}

test("sends a minute of fixes as a chunk of the phone's hunt", async () => {
  const watch = await createTestWatch();

  await watch.emitSamples(21);

  const [chunk] = await watch.drainPhoneInbox();
  expect(chunk).toMatchObject({ type: 'fixes', userId: USER_ID, huntId: HUNT.id });
  expect(chunk.fixes).toHaveLength(21);
  expect(chunk.fixes[0]).toEqual([START_MS + 3000, 52.1, 0.9, 4]);
});

test('fills its chunks while the phone acknowledges none', async () => {
  const watch = await createTestWatch();
  await watch.lowerWrist();

  await watch.emitSamples(900);
  await watch.endHunt();

  expect(watch.getState().chunks.map(({ fixes }) => fixes.length)).toEqual([21, 400, 400, 79]);
});

test('ends the trail at the last fix before the end', async () => {
  const watch = await createTestWatch();
  await watch.emitSamples(1);
  await watch.advanceBy(1000);
  await watch.emitFix();

  await watch.endHunt();

  expect(await drainFixTimes(watch)).toEqual([3, 4]);
});

test.each([
  ['without a hunt', null],
  ['while paused', { ...HUNT, status: 'paused' }],
  ['after the end', { ...HUNT, status: 'finished' }],
])('stores no fix %s', async (_name, hunt) => {
  const watch = await createTestWatch({ hunt });

  await watch.emitSamples(30);

  expect([...watch.keyValueStore.valuesByKey.keys()]).toEqual(['v2/state']);
});

test('keeps the fixes of two hunts in separate chunks', async () => {
  const watch = await createTestWatch();
  await watch.emitSamples(2);
  await watch.endHunt();
  await watch.startHunt();
  await watch.emitSamples(3);

  await watch.launchApp();

  expect(watch.getState().chunks.map(({ huntId, fixes }) => [huntId, fixes.length])).toEqual([
    [HUNT.id, 2],
    [watch.getState().hunt.id, 3],
  ]);
});

test('delivers chunks and buffered fixes that a restart interrupted', async () => {
  const watch = await createTestWatch();
  watch.link.faultRates = { drop: 1 };
  await watch.emitSamples(30);
  watch.link.faultRates = {};

  await watch.launchApp();

  expect(await drainFixTimes(watch)).toEqual(buildSampleTimes(30));
});

test('sends no fix twice after a kill between writing a chunk and clearing the buffer', async () => {
  const watch = await createTestWatch();
  watch.keyValueStore.beforeWrite = (key) => {
    if (key.includes('chunk')) watch.device.killApp();
  };
  await watch.emitSamples(21);

  await watch.launchApp();

  expect(await drainFixTimes(watch)).toEqual(buildSampleTimes(21));
});

test('erases the fixes that the phone has acknowledged', async () => {
  const watch = await createTestWatch();
  await watch.emitSamples(21);

  await watch.acknowledgeChunks();

  expect([...watch.keyValueStore.valuesByKey.values()].join()).not.toContain('52.1');
});

test('does not rewrite its state for the acknowledgement of a chunk', async () => {
  const watch = await createTestWatch();
  await watch.emitSamples(21);
  const setItem = vi.spyOn(watch.keyValueStore, 'setItem');

  await watch.acknowledgeChunks();

  expect(setItem).not.toHaveBeenCalled();
});

test('retries a lost chunk while the display stays off', async () => {
  const watch = await createTestWatch();
  await watch.lowerWrist();
  await watch.emitSamples(21);
  await watch.drainPhoneInbox();

  await watch.emitSamples(20);

  expect(await drainFixTimes(watch)).toEqual(buildSampleTimes(21));
});

test('updates no view for a fix while dimmed', async () => {
  const watch = await createTestWatch();
  await watch.emitFix();
  await watch.lowerWrist();
  const listener = vi.fn();
  watch.getServices().store.subscribe(listener);

  await watch.emitSamples(15);

  expect(listener).not.toHaveBeenCalled();
});

describe('with full storage', () => {
  async function createFullWatch() {
    vi.spyOn(console, 'warn').mockImplementation(() => undefined);
    const watch = await createTestWatch();
    watch.setStorageFull(true);
    return watch;
  }

  test('warns once', async () => {
    const watch = await createFullWatch();

    await watch.emitSamples(5);

    expect(watch.getVibrations()).toEqual(['failure']);
  });

  test('still sends the fixes', async () => {
    const watch = await createFullWatch();

    await watch.emitSamples(21);

    expect(await drainFixTimes(watch)).toEqual(buildSampleTimes(21));
  });
});
