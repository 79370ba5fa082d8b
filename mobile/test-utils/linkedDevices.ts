import { setImmediate as flushPromises } from 'node:timers/promises';
import { getRecentItems } from '@furrow/core';

import { createFakeAdapters, restartFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeKeyValueStore } from '../../dev/fakes/FakeKeyValueStore';
import { createFakeWearClock } from '../../dev/watch/createFakeWearClock';
import { FakeLink } from '../../dev/watch/FakeLink';
import { FakeWatch } from '../../dev/watch/FakeWatch';
import { createTestApp, TEST_START_MS } from './createTestApp';

const MAX_AWAKE_MS = 60_000;
const WATCH_FIX = { lat: 52.1, lon: 0.9, accuracyM: 4 };
export const NO_WATCH_FIX = { lat: null, lon: null, accuracyM: null };

/** An app process. Once it is killed, no call to one of its wrapped adapters starts or returns. */
function createProcess(shouldCrash) {
  const exitController = new AbortController();

  async function haltIfKilled() {
    if (!exitController.signal.aborted && shouldCrash()) exitController.abort();
    if (exitController.signal.aborted) await new Promise(() => undefined);
  }

  function wrapAdapter(adapter) {
    return new Proxy(adapter, {
      get(target, name) {
        const member = target[name];
        if (typeof member !== 'function' || String(name).startsWith('on')) return member;
        return async (...parameters) => {
          await haltIfKilled();
          const result = await member.apply(target, parameters);
          await haltIfKilled();
          return result;
        };
      },
    });
  }

  return { exitSignal: exitController.signal, kill: () => exitController.abort(), wrapAdapter };
}

/** The real services of a signed-in phone and of a watch, joined by a `FakeLink`. */
export async function createLinkedDevices(seed = 1) {
  const link = new FakeLink(seed);
  const watchClock = new FakeClock(TEST_START_MS);
  const watchStorage = new FakeKeyValueStore();
  let phoneAdapters = createFakeAdapters(TEST_START_MS);

  const devices = {
    link,
    watchStorage,
    phoneStorage: phoneAdapters.keyValueStore,
    phoneFiles: phoneAdapters.fileStore,
    restartCount: 0,
    /** Asked before and after each storage or link call. True kills the calling app. */
    shouldCrash: () => false,

    async launchPhone() {
      devices.phoneProcess?.kill();
      const process = createProcess(() => devices.shouldCrash());
      phoneAdapters = restartFakeAdapters(phoneAdapters);
      // Without a real timeout, `flushPromises` outlasts every merge.
      phoneAdapters.device.yieldToUi = () => Promise.resolve();
      devices.phoneProcess = process;
      // Not awaited, because a launch that crashes never resolves.
      void createTestApp({
        ...phoneAdapters,
        fileStore: process.wrapAdapter(devices.phoneFiles),
        keyValueStore: process.wrapAdapter(devices.phoneStorage),
        watchLink: process.wrapAdapter(link.createPhoneEnd(process.exitSignal)),
      }).then((app) => Object.assign(devices, app));
      await flushPromises();
    },

    async launchWatch() {
      devices.watchProcess?.kill();
      const process = createProcess(() => devices.shouldCrash());
      const watch = new FakeWatch({
        clock: createFakeWearClock(watchClock),
        keyValueStore: process.wrapAdapter(watchStorage),
        phoneLink: process.wrapAdapter(link.watchEnd),
      });
      devices.watch?.killApp();
      Object.assign(devices, { watch, watchProcess: process });
      void watch.launchApp();
      await flushPromises();
    },

    /** A launch can crash too, and can crash the other app. */
    async relaunchCrashedApps() {
      while (devices.phoneProcess.exitSignal.aborted || devices.watchProcess.exitSignal.aborted) {
        devices.restartCount += 1;
        if (devices.phoneProcess.exitSignal.aborted) await devices.launchPhone();
        else await devices.launchWatch();
      }
    },

    /** Ends all faults and reconnects, so that the watch sends its whole queue. */
    async deliverWithoutFaults() {
      devices.shouldCrash = () => false;
      link.faultRates = {};
      await devices.setLinkStatus('outOfRange');
      await devices.setLinkStatus('linked');
    },

    async advanceBy(durationMs) {
      // An awake display redraws each second, which makes a long wait slow.
      const isLongWait = durationMs > MAX_AWAKE_MS;
      if (isLongWait) devices.watch.display.lowerWrist();
      phoneAdapters.clock.advanceBy(durationMs);
      watchClock.advanceBy(durationMs);
      if (isLongWait) devices.watch.display.raiseWrist();
      await flushPromises();
    },

    async setLinkStatus(status) {
      link.setStatus(status);
      await flushPromises();
    },

    async startHunt(input) {
      const hunt = await devices.account.recordingService.startHunt(input);
      await flushPromises();
      return hunt;
    },

    async endHunt() {
      await devices.account.recordingService.endHunt();
      await flushPromises();
    },

    async startSession(session) {
      devices.account = await devices.services.sessionService.startSession(session);
      await flushPromises();
    },

    /** Resolves to the watch's last item. */
    async logItem(type, overrides = {}) {
      const { itemService } = devices.watch.getServices();
      void itemService.logItem(type, {
        ...itemService.captureSnapshot(),
        ...WATCH_FIX,
        ...overrides,
      });
      await flushPromises();
      devices.lastItem = devices.getWatchState().notice?.item;
      return devices.lastItem;
    },

    async undoLastItem() {
      void devices.watch.getServices().itemService.removeItem(devices.lastItem?.id);
      await flushPromises();
    },

    /** Bypasses the watch's outbox, as a duplicate from the platform does. */
    async deliverMessage(message) {
      const json = typeof message === 'string' ? message : JSON.stringify(message);
      await link.watchEnd.sendMessage(crypto.randomUUID(), json);
      await flushPromises();
    },

    getWatchState: () => devices.watch.getServices().store.getState(),
    getWatchRecentItems: () => getRecentItems(devices.getWatchState().outbox),
    getWatchHuntState: () => devices.getWatchState().outbox.huntState,
    getRecords: (entity) => devices.account.stores[entity].getState().getAll(),
  };

  await devices.launchPhone();
  await devices.launchWatch();
  return devices;
}

/** Linked devices with a hunt that has just started. */
export async function createHuntingDevices(seed = 1) {
  const devices = await createLinkedDevices(seed);
  devices.hunt = await devices.startHunt({ siteName: 'Long Meadow' });
  return devices;
}
