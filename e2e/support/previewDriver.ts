import {
  FIRST_LAUNCH_STATE,
  HOST_STORAGE_KEY,
  type PreviewUser,
  type HostState,
} from '@furrow/dev/preview/host/hostState';
import { PHONE_FRAME_NAME } from '@furrow/dev/preview/phoneFrameName';
import type { Preview } from '@furrow/dev/preview/preview';
import type { Account } from '@furrow/mobile/services/openAccount';
import type { FrameLocator, JSHandle, Page } from '@playwright/test';

type Control = Preview['control'];
type RemoteControl = {
  [Name in keyof Control]: (
    ...args: Parameters<Control[Name]>
  ) => Promise<Awaited<ReturnType<Control[Name]>>>;
};

interface StartOptions extends Partial<HostState> {
  route?: string;
}

interface PageCommands {
  /** Opens the preview with the clock stopped at 09:41 UTC today. Call it once per test. */
  startAs(user: PreviewUser, options?: StartOptions): Promise<void>;
  reloadPage(): Promise<void>;
  /** Taps an option of the operating system's prompt. */
  answerPrompt(optionLabel: string): Promise<void>;
  /** A handle to the signed-in account, for arranging records without going through screens. */
  getAccount(): Promise<JSHandle<Account>>;
}

export type PreviewDriver = PageCommands & RemoteControl;

export function getPhoneLocator(page: Page): FrameLocator {
  return page.frameLocator(`iframe[name="${PHONE_FRAME_NAME}"]`);
}

/** Rejects at the first page error. Only the test's timeout applies, as Metro may be bundling. */
async function waitForFirstRender(page: Page): Promise<void> {
  await Promise.race([
    getPhoneLocator(page).locator('#root', { hasText: /\S/ }).waitFor({ timeout: 0 }),
    new Promise((_resolve, reject) => page.once('pageerror', reject)),
  ]);
}

function createPageCommands(page: Page, hostDefaults: Partial<HostState>): PageCommands {
  return {
    async startAs(user, { route = '/', ...overrides } = {}) {
      const initialState: Partial<HostState> = {
        ...(user === 'firstLaunch' ? FIRST_LAUNCH_STATE : { user }),
        nowMs: new Date().setUTCHours(9, 41, 0, 0),
        clockSpeed: 0,
        isSamplePreloaded: true,
        ...hostDefaults,
        ...overrides,
      };
      await page.addInitScript(
        ({ key, value }) => {
          if (window === window.top && !localStorage.getItem(key)) localStorage.setItem(key, value);
        },
        { key: HOST_STORAGE_KEY, value: JSON.stringify(initialState) },
      );
      await page.goto(route, { waitUntil: 'commit' });
      await waitForFirstRender(page);
    },

    async reloadPage() {
      await page.reload();
      await waitForFirstRender(page);
    },

    answerPrompt: (optionLabel) =>
      page.getByRole('alertdialog').getByRole('button', { name: optionLabel }).click(),

    getAccount: () =>
      page.evaluateHandle(async () => {
        const { services } = await window.furrowPreview.host.appProcess.waitForApp();
        const account = await services.sessionService.loadAccount();
        if (!account) throw new Error('Cannot get the account: no user is signed in');
        return account;
      }),
  };
}

export function createPreviewDriver(
  page: Page,
  hostDefaults: Partial<HostState> = {},
): PreviewDriver {
  function bindCommand(name: keyof Control) {
    return (...args: unknown[]) =>
      page.evaluate(
        (command) => Reflect.apply(window.furrowPreview.control[command.name], null, command.args),
        { name, args },
      );
  }

  return {
    ...createPageCommands(page, hostDefaults),
    switchUser: bindCommand('switchUser'),
    getTestEmail: bindCommand('getTestEmail'),
    expireSession: bindCommand('expireSession'),
    setProState: bindCommand('setProState'),
    erasePhone: bindCommand('erasePhone'),
    resetToFirstLaunch: bindCommand('resetToFirstLaunch'),
    setActivity: bindCommand('setActivity'),
    walkMeters: bindCommand('walkMeters'),
    digMinutes: bindCommand('digMinutes'),
    loadReplay: bindCommand('loadReplay'),
    skipToReplayEnd: bindCommand('skipToReplayEnd'),
    stopReplay: bindCommand('stopReplay'),
    setClockSpeed: bindCommand('setClockSpeed'),
    advanceClock: bindCommand('advanceClock'),
    setGpsSignal: bindCommand('setGpsSignal'),
    setLocationAccess: bindCommand('setLocationAccess'),
    setCameraAccess: bindCommand('setCameraAccess'),
    setIsAirplaneMode: bindCommand('setIsAirplaneMode'),
    setIsStorageFull: bindCommand('setIsStorageFull'),
    setIsInForeground: bindCommand('setIsInForeground'),
    killApp: bindCommand('killApp'),
    relaunchApp: bindCommand('relaunchApp'),
    openRoute: bindCommand('openRoute'),
    getShownNotifications: bindCommand('getShownNotifications'),
    getSentMessages: bindCommand('getSentMessages'),
    updateWatch: bindCommand('updateWatch'),
    setIsPhoneLeft: bindCommand('setIsPhoneLeft'),
    restartWatch: bindCommand('restartWatch'),
  };
}
