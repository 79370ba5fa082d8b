import { setImmediate as flushPromises } from 'node:timers/promises';
import { DEFAULT_WATCH_SETTINGS } from '@furrow/core';
import { FakeClock } from '@furrow/dev/fakes/FakeClock';
import { FakeKeyValueStore } from '@furrow/dev/fakes/FakeKeyValueStore';
import { createFakeWearClock } from '@furrow/dev/watch/createFakeWearClock';
import { FakeLink } from '@furrow/dev/watch/FakeLink';
import { FakeWatch } from '@furrow/dev/watch/FakeWatch';

export const START_MS = new Date(2027, 0, 8, 11, 22).getTime();
export const USER_ID = 'a0000000-0000-4000-8000-000000000001';
export const HUNT = {
  id: 'b0000000-0000-4000-8000-000000000001',
  siteName: 'Long Meadow',
  status: 'recording',
  startedAtMs: START_MS - 6_128_000,
  elapsedMs: 6_128_000,
  flagCount: 3,
  findCount: 7,
};

/** The real Wear services on fakes, linked to a phone that has published `hunt`. */
export async function createTestWatch({ hunt = HUNT, isLocationGranted = true } = {}) {
  const clock = new FakeClock(START_MS);
  const link = new FakeLink();
  const keyValueStore = new FakeKeyValueStore();
  const device = new FakeWatch({
    clock: createFakeWearClock(clock),
    phoneLink: link.watchEnd,
    keyValueStore,
  });
  device.locationProvider.isGranted = isLocationGranted;

  /** Makes `action` resolve only after the asynchronous work that it triggers. */
  function withFlush(action) {
    return async (...parameters) => {
      await action(...parameters);
      await flushPromises();
    };
  }

  const watch = {
    clock,
    link,
    keyValueStore,
    device,
    getState: () => device.getServices().store.getState(),
    getQueuedMessages: () => watch.getState().outbox.entries.map(({ message }) => message),
    getVibrations: () => device.vibrationStore.getState().patterns,
    launchApp: withFlush(() => device.launchApp()),
    exitApp: withFlush(() => device.getServices().exitApp()),
    advanceBy: withFlush((durationMs) => clock.advanceBy(durationMs)),
    raiseWrist: withFlush(() => device.display.raiseWrist()),
    lowerWrist: withFlush(() => device.display.lowerWrist()),
    setLinkStatus: withFlush((status) => link.setStatus(status)),
    logItem: withFlush((type) => device.getServices().itemService.logItem(type)),
    undoLastItem: withFlush(() => device.getServices().itemService.undoLastItem()),

    emitFix: withFlush((overrides) =>
      device.locationProvider.emitFix({
        lat: 52.1,
        lon: 0.9,
        accuracyM: 4,
        recordedAtMs: clock.getNowMs(),
        ...overrides,
      }),
    ),

    /** A contact of 60 ms followed by a gap of 100 ms. */
    tapDisplay: withFlush(() => {
      const { dispatchEvent } = device.getServices().gestureService;
      dispatchEvent({ type: 'touchStart', atMs: clock.getNowMs(), x: 96, y: 96 });
      clock.advanceBy(60);
      dispatchEvent({ type: 'touchEnd', atMs: clock.getNowMs() });
      clock.advanceBy(100);
    }),

    publishState: withFlush((overrides, acknowledgements = []) => {
      const huntState = {
        publishedAtMs: clock.getNowMs(),
        userId: USER_ID,
        hunt,
        settings: DEFAULT_WATCH_SETTINGS,
        ...overrides,
      };
      return link.phoneEnd.publishState(JSON.stringify({ huntState, acknowledgements }));
    }),

    acknowledgeFirstMessage: (findNumber = null) =>
      watch.publishState({}, [{ id: watch.getQueuedMessages()[0].id, findNumber }]),

    async drainPhoneInbox() {
      const entries = await link.phoneEnd.readInbox();
      await link.phoneEnd.removeInboxEntries(entries.map(({ key }) => key));
      return entries.map(({ json }) => JSON.parse(json));
    },

    setStorageFull(isFull) {
      keyValueStore.beforeWrite = () => {
        if (isFull) throw new Error('Storage is full');
      };
    },
  };

  await watch.publishState();
  await watch.launchApp();
  return watch;
}
