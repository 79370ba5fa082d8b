import { selectRecentFinds } from '../store/selectors';
import type { Notice, WearState } from '../store/wearStore';
import { combineStops, type StopService, type WearContext } from './wearContext';

const NOTICE_DURATION_MS = 5000;

export interface NoticeService {
  /** Replaces the current notice. A failure stays until it is replaced. */
  showNotice(notice: Notice): void;
  startService(): StopService;
}

/** Whether a find received its number while its own confirmation was not on the display. */
function hasLateFindNumber(state: WearState, previous: WearState): boolean {
  const visibleItemId =
    !state.isDimmed && state.notice?.type === 'saved' ? state.notice.item.id : null;
  return previous.recentFinds
    .filter(({ id, findNumber }) => findNumber === null && id !== visibleItemId)
    .some(({ id }) => state.recentFinds.some((find) => find.id === id && find.findNumber !== null));
}

export function createNoticeService({ adapters: { clock }, store }: WearContext): NoticeService {
  let cancelTimeout: (() => void) | null = null;
  let expiresAtMs = Infinity;
  let hasUnseenFindNumber = false;

  function setNotice(notice: Notice | null): void {
    const isTemporary = notice !== null && notice.type !== 'saveFailed';
    cancelTimeout?.();
    cancelTimeout = isTemporary ? clock.startTimeout(dismissNotice, NOTICE_DURATION_MS) : null;
    expiresAtMs = isTemporary ? clock.getNowMs() + NOTICE_DURATION_MS : Infinity;
    store.setState({ notice });
  }

  function dismissNotice(): void {
    setNotice(null);
  }

  function handleStateChange(state: WearState, previous: WearState): void {
    hasUnseenFindNumber ||= hasLateFindNumber(state, previous);
    if (state.isDimmed) return;

    // The timeout did not run while the display was dimmed.
    if (previous.isDimmed && clock.getNowMs() >= expiresAtMs) {
      dismissNotice();
    } else if (hasUnseenFindNumber && !state.notice && !state.isInputLocked) {
      hasUnseenFindNumber = false;
      if (selectRecentFinds(state).length > 0) setNotice({ type: 'findNumbers' });
    }
  }

  return {
    showNotice: setNotice,
    startService: () => combineStops([store.subscribe(handleStateChange), dismissNotice]),
  };
}
