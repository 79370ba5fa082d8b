import { expect, test, vi } from 'vitest';

import { selectElapsedSeconds } from '../../store/selectors';
import { createTestWatch, HUNT, START_MS, USER_ID } from '../../test-utils/createTestWatch';

test('sends a start with its time, user and position', async () => {
  const watch = await createTestWatch({ hunt: null });
  await watch.emitFix();

  await watch.startHunt();

  expect(await watch.drainPhoneInbox()).toEqual([
    {
      id: expect.any(String),
      type: 'start',
      at: START_MS,
      userId: USER_ID,
      huntId: watch.getState().hunt.id,
      huntStartedAtMs: START_MS,
      lat: 52.1,
      lon: 0.9,
    },
  ]);
});

test('delivers the events of a hunt out of range later, each with its own time', async () => {
  const watch = await createTestWatch({ hunt: null });
  await watch.setLinkStatus('outOfRange');
  for (const changeStatus of [watch.startHunt, watch.pauseHunt, watch.resumeHunt, watch.endHunt]) {
    await changeStatus();
    await watch.advanceBy(60_000);
  }

  await watch.setLinkStatus('linked');

  const events = (await watch.drainPhoneInbox()).sort((first, second) => first.at - second.at);
  expect(events.map(({ type, at }) => [type, at - START_MS])).toEqual([
    ['start', 0],
    ['pause', 60_000],
    ['resume', 120_000],
    ['end', 180_000],
  ]);
});

test("pauses the phone's hunt", async () => {
  const watch = await createTestWatch();

  await watch.pauseHunt();

  expect(await watch.drainPhoneInbox()).toMatchObject([{ type: 'pause', huntId: HUNT.id }]);
});

test('starts one hunt when Start is pressed twice', async () => {
  const watch = await createTestWatch({ hunt: null });

  await Promise.all([watch.startHunt(), watch.startHunt()]);

  expect(watch.getQueuedMessages()).toHaveLength(1);
});

test('keeps its own hunt running across a restart', async () => {
  const watch = await createTestWatch({ hunt: null });
  await watch.startHunt();
  await watch.advanceBy(90_000);

  await watch.launchApp();

  expect(selectElapsedSeconds(watch.getState())).toBe(90);
});

test('puts an item in the hunt that it started', async () => {
  const watch = await createTestWatch({ hunt: null });
  await watch.startHunt();

  await watch.logItem('find');

  const [start, find] = watch.getQueuedMessages();
  expect(find).toMatchObject({ huntId: start.huntId, huntStartedAtMs: START_MS });
});

test("pauses although the phone's clock is ahead", async () => {
  const watch = await createTestWatch({ hunt: { ...HUNT, statusChangedAtMs: START_MS + 5000 } });

  await watch.pauseHunt();

  expect(watch.getState().hunt.status).toBe('paused');
});

test('clears the failure of a pause on Try again when the phone has paused meanwhile', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  const watch = await createTestWatch();
  watch.setStorageFull(true);
  await watch.pauseHunt();
  watch.setStorageFull(false);
  await watch.publishState({ hunt: { ...HUNT, status: 'paused' } });

  await watch.getServices().retryFailedSave();

  expect(watch.getState().notice).toBeNull();
});
