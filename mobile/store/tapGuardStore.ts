import { createStore, type StoreApi } from 'zustand/vanilla';

/** Measured between the two releases. Longer than the platforms' 300 ms, to allow for gloves. */
const DOUBLE_TAP_INTERVAL_MS = 500;
/** In points along each axis. Less than the 48 between the centers of adjacent controls. */
export const DOUBLE_TAP_SLOP = 32;

export interface Tap {
  pageX: number;
  pageY: number;
  /** The touch event's own time, which a busy JavaScript thread does not delay. */
  timeMs: number;
}

interface TapGuardState {
  /** The latest tap that pressed a control which is not repeatable. */
  firstTap: Tap | null;
  /** True for `DOUBLE_TAP_INTERVAL_MS` after `firstTap` is set. */
  isShieldActive: boolean;
}

export interface TapGuardStore extends StoreApi<TapGuardState> {
  isSecondTap(tap: Tap): boolean;
  recordFirstTap(tap: Tap): void;
}

export function createTapGuardStore(): TapGuardStore {
  const store = createStore<TapGuardState>(() => ({ firstTap: null, isShieldActive: false }));
  let shieldTimeoutId: ReturnType<typeof setTimeout> | undefined;

  return {
    ...store,
    isSecondTap({ pageX, pageY, timeMs }) {
      const { firstTap } = store.getState();
      return (
        firstTap !== null &&
        timeMs - firstTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
        Math.abs(pageX - firstTap.pageX) < DOUBLE_TAP_SLOP &&
        Math.abs(pageY - firstTap.pageY) < DOUBLE_TAP_SLOP
      );
    },
    recordFirstTap(firstTap) {
      store.setState({ firstTap, isShieldActive: true });
      clearTimeout(shieldTimeoutId);
      shieldTimeoutId = setTimeout(
        () => store.setState({ isShieldActive: false }),
        DOUBLE_TAP_INTERVAL_MS,
      );
    },
  };
}
