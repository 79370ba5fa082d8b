import { PHONE_FRAME_NAME } from '@furrow/dev/preview/phoneFrameName';
import type { Preview } from '@furrow/dev/preview/preview';
import {
  FIRST_LAUNCH_STATE,
  WORLD_STORAGE_KEY,
  type PreviewUser,
  type WorldState,
} from '@furrow/dev/preview/world/worldState';
import type { Account } from '@furrow/mobile/services/openAccount';
import type { FrameLocator, JSHandle, Page } from '@playwright/test';

type Control = Preview['control'];
type RemoteControl = {
  [Name in keyof Control]: (
    ...args: Parameters<Control[Name]>
  ) => Promise<Awaited<ReturnType<Control[Name]>>>;
};

interface StartOptions extends Partial<WorldState> {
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

function createPageCommands(page: Page): PageCommands {
  return {
    async startAs(user, { route = '/', ...overrides } = {}) {
      const initialState: Partial<WorldState> = {
        ...(user === 'firstLaunch' ? FIRST_LAUNCH_STATE : { user }),
        nowMs: new Date().setUTCHours(9, 41, 0, 0),
        clockSpeed: 0,
        isSamplePreloaded: true,
        ...overrides,
      };
      await page.addInitScript(
        ({ key, value }) => {
          if (window === window.top && !localStorage.getItem(key)) localStorage.setItem(key, value);
        },
        { key: WORLD_STORAGE_KEY, value: JSON.stringify(initialState) },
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
        const { services } = await window.furrowPreview.world.appProcess.waitForApp();
        const account = await services.sessionService.loadAccount();
        if (!account) throw new Error('Cannot get the account: no user is signed in');
        return account;
      }),
  };
}

/** Forwards every method of `PreviewControl` to the page, so a new command needs no code here. */
export function createPreviewDriver(page: Page): PreviewDriver {
  function runControlCommand(name: keyof Control, args: unknown[]): Promise<unknown> {
    return page.evaluate(
      (command) => Reflect.apply(window.furrowPreview.control[command.name], null, command.args),
      { name, args },
    );
  }

  return new Proxy(createPageCommands(page) as PreviewDriver, {
    get(pageCommands, name) {
      // A driver with a `then` method would be awaited as a promise.
      if (name in pageCommands || name === 'then') return Reflect.get(pageCommands, name);
      return (...args: unknown[]) => runControlCommand(name as keyof Control, args);
    },
  });
}
