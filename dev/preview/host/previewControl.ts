import { MS_PER_MINUTE, MS_PER_SECOND, type ProState } from '@furrow/core';
import type { LocalNotification } from '@furrow/mobile/adapters/notifier/notifier';
import type { ShareMessage } from '@furrow/mobile/adapters/shareSheet/shareSheet';

import { parseGpx } from '../../simulation/parseGpx';
import { erasePhoneStorage } from '../storage/phoneStorage';
import { WALKING_SPEED_MPS } from './gpsReceiver';
import {
  FIRST_LAUNCH_STATE,
  getTestEmail,
  hostStateSchema,
  type TestUser,
  type HostState,
} from './hostState';
import type { PreviewHost } from './previewHost';
import { getReplayStatus } from './replay';
import type { Simulation } from './simulation';

/** The commands of the control panel and the end-to-end tests. Arguments and results are JSON. */
export interface PreviewControl {
  /** Relaunches the app as `user`. Each user's data stays on the phone. */
  switchUser(user: TestUser): Promise<void>;
  getTestEmail(user: TestUser): string;
  /** Revokes the phone's session on the server, and makes the app sync. */
  expireSession(): Promise<void>;
  /** Changes the signed-in user on the server, and waits for the app to sync. */
  setProState(proState: ProState): Promise<void>;
  /** Erases the phone and restores all but the clock and the display. The accounts remain. */
  erasePhone(): Promise<void>;
  /** As `erasePhone`, and gives the test users new accounts. */
  resetToFirstLaunch(): Promise<void>;
  setActivity(activity: HostState['activity']): void;
  /** Walks lanes in simulated time, then stands still. */
  walkMeters(distanceM: number): Promise<void>;
  digMinutes(durationMinutes: number): Promise<void>;
  /** Plays `gpxText` as soon as a hunt is recording. Throws when it is not a usable track. */
  loadReplay(fileName: string, gpxText: string): Promise<void>;
  skipToReplayEnd(): Promise<void>;
  stopReplay(): void;
  setClockSpeed(clockSpeed: number): void;
  /** Continues the current activity for `durationMs` of simulated time. */
  advanceClock(durationMs: number): Promise<void>;
  setGpsSignal(gpsSignal: HostState['gpsSignal']): void;
  setLocationAccess(locationAccess: HostState['locationAccess']): void;
  setCameraAccess(cameraAccess: HostState['cameraAccess']): void;
  setIsAirplaneMode(isAirplaneMode: boolean): void;
  setIsStorageFull(isStorageFull: boolean): void;
  setIsInForeground(isInForeground: boolean): void;
  killApp(): void;
  /** Kills the app if it is running, and launches it at `route`. */
  relaunchApp(route?: string): Promise<void>;
  /** Opens `route` in the running app, as a deep link does. */
  openRoute(route: string): Promise<void>;
  getShownNotifications(): LocalNotification[];
  getSentMessages(): ShareMessage[];
}

export function createPreviewControl(host: PreviewHost, simulation: Simulation): PreviewControl {
  const { store, appProcess, notifier, storage } = host;

  async function advanceClock(durationMs: number): Promise<void> {
    await simulation.advanceTime(durationMs);
    await Promise.all([storage.fileStore.flushWrites(), storage.keyValueStore.flushWrites()]);
  }

  function setIsInForeground(isInForeground: boolean): void {
    const { status, app } = appProcess.store.getState();
    if (status === 'killed') return;
    appProcess.store.setState({ status: isInForeground ? 'foreground' : 'background' });
    app?.device.setIsInForeground(isInForeground);
  }

  /** On a phone, the user leaves the app to change a permission and then returns to it. */
  function changeSystemSettings(changes: Partial<HostState>): void {
    const wasInForeground = appProcess.store.getState().status === 'foreground';
    setIsInForeground(false);
    store.setState(changes);
    if (wasInForeground) setIsInForeground(true);
  }

  async function erasePhone(emailTag?: string): Promise<void> {
    appProcess.killApp();
    await erasePhoneStorage(storage);
    notifier.cancelAllNotifications();
    const { nowMs, clockSpeed, fontScale, hasMapScenery } = store.getState();
    const keptState = { nowMs, clockSpeed, fontScale, hasMapScenery, emailTag };
    store.setState(hostStateSchema.parse({ ...FIRST_LAUNCH_STATE, ...keptState }));
    await appProcess.launchApp();
  }

  return {
    advanceClock,
    setIsInForeground,
    killApp: appProcess.killApp,
    relaunchApp: appProcess.launchApp,
    setActivity: (activity) => store.setState({ activity }),
    setClockSpeed: (clockSpeed) => store.setState({ clockSpeed }),
    setGpsSignal: (gpsSignal) => store.setState({ gpsSignal }),
    setLocationAccess: (locationAccess) => changeSystemSettings({ locationAccess }),
    setCameraAccess: (cameraAccess) => changeSystemSettings({ cameraAccess }),
    setIsAirplaneMode: (isAirplaneMode) => store.setState({ isAirplaneMode }),
    setIsStorageFull: (isStorageFull) => store.setState({ isStorageFull }),
    stopReplay: () => store.setState({ replay: null, replayFixes: [] }),
    openRoute: async (route) => (await appProcess.waitForApp()).openRoute(route),
    getShownNotifications: () => notifier.store.getState().shownNotifications,
    getSentMessages: () => host.shareSheet.store.getState().sentMessages,
    getTestEmail: (user) => getTestEmail(user, store.getState().emailTag),
    erasePhone: () => erasePhone(store.getState().emailTag),
    resetToFirstLaunch: () => erasePhone(),

    switchUser(user) {
      store.setState({ user, isSignInPending: true, isStorageFull: false });
      return appProcess.launchApp();
    },

    async expireSession() {
      const sessionToken = await storage.tokenStore.readToken();
      if (sessionToken) await host.devServer.revokeSession(sessionToken);
      setIsInForeground(false);
      setIsInForeground(true);
    },

    async setProState(proState) {
      const { sessionService } = (await appProcess.waitForApp()).services;
      const account = await sessionService.loadAccount();
      if (!account) throw new Error(`Cannot set proState to ${proState}: no user is signed in`);
      await host.devServer.setProState({ userId: account.userId, proState });
      await account.syncService.syncRecords();
    },

    async walkMeters(distanceM) {
      store.setState({ activity: 'walking' });
      await advanceClock(Math.round(distanceM / WALKING_SPEED_MPS) * MS_PER_SECOND);
      store.setState({ activity: 'digging' });
    },

    digMinutes(durationMinutes) {
      store.setState({ activity: 'digging' });
      return advanceClock(durationMinutes * MS_PER_MINUTE);
    },

    async loadReplay(fileName, gpxText) {
      const replayFixes = await parseGpx(gpxText);
      if (replayFixes.length === 0) throw new Error('The file has only waypoints');
      store.setState({
        activity: 'digging',
        replay: { fileName, nextFixIndex: 0, timeOffsetMs: null },
        replayFixes,
      });
    },

    async skipToReplayEnd() {
      do {
        await advanceClock(10 * MS_PER_MINUTE);
      } while (getReplayStatus(store.getState()) === 'playing');
    },
  };
}
