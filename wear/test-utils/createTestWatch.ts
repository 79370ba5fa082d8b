import { setImmediate as flushPromises } from 'node:timers/promises';
import { DEFAULT_WATCH_SETTINGS, offsetPosition, WATCH_PROTOCOL_VERSION } from '@furrow/core';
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
  statusChangedAtMs: START_MS - 60_000,
  elapsedMs: 6_128_000,
  flagCount: 3,
  findCount: 7,
  trashCount: 11,
  nextFlagNumber: 4,
};
/** A find that the phone has stored. */
export const RECENT_FIND = {
  id: 'c0000000-0000-4000-8000-000000000001',
  type: 'find',
  atMs: START_MS - 60_000,
  huntId: HUNT.id,
  numberLabel: '214',
  hasPosition: true,
};
const ORIGIN = { lat: 52.1, lon: 0.9 };

export function getPosition(northM, eastM = 0) {
  return offsetPosition(ORIGIN, { northM, eastM });
}

export function buildOpenFlag(flagNumber, northM, eastM = 0) {
  const id = `d0000000-0000-4000-8000-00000000000${flagNumber}`;
  return { id, flagNumber, ...getPosition(northM, eastM) };
}

/** The real Wear services on fakes, linked to a phone that has published `huntState`. */
export async function createTestWatch({
  isLocationGranted = true,
  isLaunched = true,
  ...huntState
} = {}) {
  const clock = new FakeClock(START_MS);
  const link = new FakeLink();
  const keyValueStore = new FakeKeyValueStore();
  const legacyStore = new FakeKeyValueStore();
  const device = new FakeWatch({
    clock: createFakeWearClock(clock),
    phoneLink: link.watchEnd,
    keyValueStore,
    legacyStore,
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
    legacyStore,
    device,
    getServices: () => device.getServices(),
    getState: () => device.getServices().store.getState(),
    getQueuedMessages: () => watch.getState().outbox.entries.map(({ message }) => message),
    getVibrations: () => device.vibrationStore.getState().patterns,
    launchApp: withFlush(() => device.launchApp()),
    advanceBy: withFlush((durationMs) => clock.advanceBy(durationMs)),
    raiseWrist: withFlush(() => device.display.raiseWrist()),
    lowerWrist: withFlush(() => device.display.lowerWrist()),
    setLinkStatus: withFlush((status) => link.setStatus(status)),
    logItem: withFlush((type) => device.getServices().itemService.logItem(type)),
    removeItem: withFlush((...parameters) =>
      device.getServices().itemService.removeItem(...parameters),
    ),
    startHunt: withFlush(() => device.getServices().huntService.startHunt()),
    pauseHunt: withFlush(() => device.getServices().huntService.pauseHunt()),
    resumeHunt: withFlush(() => device.getServices().huntService.resumeHunt()),
    endHunt: withFlush((endedAtMs) => device.getServices().huntService.endHunt(endedAtMs)),
    showPage: withFlush((page) => device.getServices().navigationService.showPage(page)),
    setIsRainLocked: withFlush((isLocked) =>
      device.getServices().settingsService.setIsRainLocked(isLocked),
    ),
    turnCrown: withFlush((detentCount) => device.hardware.turnCrown(detentCount)),
    pressBack: withFlush(() => device.hardware.pressBack()),

    emitFix: withFlush((overrides) =>
      device.locationProvider.emitFix({
        ...ORIGIN,
        accuracyM: 4,
        recordedAtMs: clock.getNowMs(),
        ...overrides,
      }),
    ),

    /** Emits a fix at `position` after a gap that is long enough for it not to count as a jump. */
    async moveTo(position) {
      await watch.advanceBy(31_000);
      await watch.emitFix(position);
    },

    /** Emits `fixCount` fixes, one every 3 s, so that each is a sample. */
    emitSamples: withFlush((fixCount) => {
      for (let index = 0; index < fixCount; index += 1) {
        clock.advanceBy(3000);
        device.locationProvider.emitFix({
          ...ORIGIN,
          accuracyM: 4,
          recordedAtMs: clock.getNowMs(),
        });
      }
    }),

    /** A contact of 60 ms followed by a gap of 100 ms. */
    tapDisplay: withFlush(() => {
      const { dispatchEvent } = device.getServices().gestureService;
      dispatchEvent({ type: 'touchStart', atMs: clock.getNowMs(), x: 96, y: 96 });
      clock.advanceBy(60);
      dispatchEvent({ type: 'touchEnd', atMs: clock.getNowMs() });
      clock.advanceBy(100);
    }),

    publishState: withFlush((overrides, acknowledgements = []) => {
      const state = {
        protocolVersion: WATCH_PROTOCOL_VERSION,
        publishedAtMs: clock.getNowMs(),
        userId: USER_ID,
        hunt: HUNT,
        settings: DEFAULT_WATCH_SETTINGS,
        nextFindNumber: 215,
        ...huntState,
        ...overrides,
      };
      return link.phoneEnd.publishState(JSON.stringify({ huntState: state, acknowledgements }));
    }),

    acknowledgeFirstMessage: (overrides = {}, isItemKept = false) =>
      watch.publishState(overrides, [
        { id: watch.getQueuedMessages()[0].id, findNumber: null, isItemKept },
      ]),

    acknowledgeChunks: () =>
      watch.publishState(
        {},
        watch.getState().chunks.map(({ id }) => ({ id, findNumber: null })),
      ),

    async drainPhoneInbox() {
      const entries = await link.phoneEnd.readInbox();
      await link.phoneEnd.removeInboxEntries(entries.map(({ key }) => key));
      return entries.map(({ json }) => JSON.parse(json));
    },

    setStorageFull(isFull) {
      keyValueStore.beforeWrite = (_key, value) => {
        if (isFull && value !== null) throw new Error('Storage is full');
      };
    },
  };

  await watch.publishState();
  if (isLaunched) await watch.launchApp();
  return watch;
}
