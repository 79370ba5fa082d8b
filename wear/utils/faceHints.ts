import { getOutboxCounts } from '@furrow/core';
import type { TFunction } from 'i18next';

import { selectIsPhoneOutdated, selectLastFindLabel } from '../store/selectors';
import type { WearState } from '../store/wearStore';

const MAX_HUNT_HINT_COUNT = 2;

/** The bag number must stay readable after its confirmation has expired with the wrist lowered. */
export function getRainLockHints(t: TFunction<'wear'>, state: WearState): string[] {
  const lastFindLabel = selectLastFindLabel(state);
  const lastFindHints = lastFindLabel ? [t('hint.lastFind', { number: lastFindLabel })] : [];
  return [t('hint.crown'), ...lastFindHints, t('hint.unlock')];
}

/** The hints that apply with and without a hunt, most important first. */
export function getCommonHints(t: TFunction<'wear'>, state: WearState): string[] {
  const { waitingCount } = getOutboxCounts(state.outbox);
  const lastFindLabel = selectLastFindLabel(state);
  const hints: string[] = [];
  if (selectIsPhoneOutdated(state)) hints.push(t('hint.updatePhone'));
  if (lastFindLabel) hints.push(t('hint.lastFind', { number: lastFindLabel }));
  if (waitingCount > 0) hints.push(t('hint.waiting', { count: waitingCount }));
  return hints;
}

export function getHuntHints(t: TFunction<'wear'>, state: WearState): string[] {
  if (state.isRainLocked) return getRainLockHints(t, state);

  const hints = getCommonHints(t, state);
  if (state.hunt?.status === 'paused') hints.unshift(t('hint.resume'));
  else if (state.gpsStatus === 'denied') hints.unshift(t('hint.allowLocation'));
  return hints.length > 0
    ? hints.slice(0, MAX_HUNT_HINT_COUNT)
    : [t('hint.tap'), t('hint.doubleTap')];
}
