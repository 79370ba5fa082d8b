import { MS_PER_MINUTE } from '@furrow/core';

import { selectUnfinishedHunt } from '../store/selectors';
import type { Page, WearState } from '../store/wearStore';
import { combineStops, runInBackground, type StopService, type WearContext } from './wearContext';

/** The wearer walks to a flag with the wrist lowered, so `flags` outlasts dimming by this long. */
const FLAGS_PAGE_TIMEOUT_MS = 15 * MS_PER_MINUTE;

export interface NavigationService {
  showPage(page: Page): void;
  /** Wraps a page's `action`, whose result the face shows. */
  withReturnToFace(action: () => unknown): () => void;
  /** Leaves the app only without a hunt: Wear OS 7 also sends Back for a turn of the wrist. */
  goBack(): void;
  startService(): StopService;
}

export function createNavigationService({ adapters, store }: WearContext): NavigationService {
  const { clock, device } = adapters;
  let shownAtMs = 0;

  function showPage(page: Page): void {
    shownAtMs = clock.getNowMs();
    store.setState({ page });
  }

  function goBack(): void {
    const state = store.getState();
    if (state.page !== 'face') {
      showPage(state.page === 'recent' ? 'controls' : 'face');
    } else if (!selectUnfinishedHunt(state) && !state.isRainLocked && !state.isDimmed) {
      runInBackground('exitApp', device.exitApp());
    }
  }

  /** Dimming returns to the face, so that a tap after the next wrist raise is a gesture. */
  function handleStateChange({ isDimmed, page, nowMs }: WearState): void {
    if (!isDimmed || page === 'face') return;
    if (page !== 'flags' || nowMs - shownAtMs >= FLAGS_PAGE_TIMEOUT_MS) showPage('face');
  }

  return {
    showPage,
    goBack,
    withReturnToFace: (action) => () => {
      action();
      showPage('face');
    },
    startService: () =>
      combineStops([device.onBackPress(goBack), store.subscribe(handleStateChange)]),
  };
}
