import type { WatchUndo } from '@furrow/core';

import type { Notice, WearState } from '../store/wearStore';
import { combineStops, playVibration, type StopService, type WearContext } from './wearContext';

const NOTICE_DURATION_MS = 5000;
/** These stay until they are answered or replaced. */
const PERSISTENT_TYPES: Notice['type'][] = ['saveFailed', 'kept'];

export interface NoticeService {
  setNotice(notice: Notice | null): void;
  /** Reports the phone's answer to `undo`. */
  reportUndoResult(undo: WatchUndo, isItemKept: boolean): void;
  startService(): StopService;
}

export function createNoticeService(context: WearContext): NoticeService {
  const { store } = context;
  const { clock } = context.adapters;
  let cancelTimeout: (() => void) | null = null;
  let expiresAtMs = Infinity;

  function setNotice(notice: Notice | null): void {
    const isTemporary = notice !== null && !PERSISTENT_TYPES.includes(notice.type);
    cancelTimeout?.();
    cancelTimeout = isTemporary ? clock.startTimeout(dismissNotice, NOTICE_DURATION_MS) : null;
    expiresAtMs = isTemporary ? clock.getNowMs() + NOTICE_DURATION_MS : Infinity;
    store.setState({ notice });
  }

  function dismissNotice(): void {
    setNotice(null);
  }

  /** The timeout may not have run while the display was dimmed. */
  function handleStateChange({ isDimmed }: WearState, previous: WearState): void {
    if (previous.isDimmed && !isDimmed && clock.getNowMs() >= expiresAtMs) dismissNotice();
  }

  return {
    setNotice,

    reportUndoResult(undo, isItemKept) {
      const { notice } = store.getState();
      if (isItemKept) {
        playVibration(context, 'reminder');
        setNotice({ type: 'kept', undo });
      } else if (notice?.type === 'removing' && notice.undo.id === undo.id) {
        setNotice({ type: 'removed', undo });
      }
    },

    startService: () => combineStops([store.subscribe(handleStateChange), dismissNotice]),
  };
}
