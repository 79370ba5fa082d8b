import type { FrameLocator } from '@playwright/test';

const MIN_TOAST_DURATION_MS = 3000;

/**
 * A toast closes in real time, and a slow machine can spend its whole duration on one step. Until
 * the app is relaunched, this discards every new `setTimeout` callback of that length or longer.
 */
export function keepToastsOpen(phone: FrameLocator): Promise<void> {
  return phone.locator('body').evaluate((_body, minDelayMs) => {
    const frameWindow: Window = window;
    const startTimeout = frameWindow.setTimeout.bind(frameWindow);
    frameWindow.setTimeout = (callback, delayMs = 0, ...args) =>
      startTimeout(delayMs >= minDelayMs ? () => undefined : callback, delayMs, ...args);
  }, MIN_TOAST_DURATION_MS);
}
