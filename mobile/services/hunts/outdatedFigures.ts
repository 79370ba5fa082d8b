import { FIGURES_VERSION, type Hunt } from '@furrow/core';

import type { CancelTimeout } from '../../adapters/clock/clock';
import { coalesceCalls } from '../../utils/coalesceCalls';
import type { AccountContext } from '../accountContext';
import { analyzeTrackVersion, readTrack } from './trackVersions';

/** Keeps the analysis from competing with the first screen. */
const START_DELAY_MS = 10_000;

function hasOutdatedFigures({ status, figuresVersion }: Hunt): boolean {
  return status === 'finished' && figuresVersion < FIGURES_VERSION;
}

/**
 * After a launch and after each return to the foreground, recomputes the figures of every hunt
 * whose `figuresVersion` is outdated and whose track file is on this phone.
 */
export function recomputeOutdatedFigures(context: AccountContext): void {
  const { adapters, closeSignal, errorLog, repository, stores } = context;
  const { clock, device } = adapters;
  let cancelStart: CancelTimeout | null = null;

  async function recomputeHunt(hunt: Hunt): Promise<void> {
    const track = await readTrack(context, hunt);
    if (!track) return;
    const { fields } = await analyzeTrackVersion(context, hunt.trackKey, track);
    const { startedAt, endedAt, ...figures } = fields;
    if (!closeSignal.aborted) await repository.writeRecomputedFigures(hunt.id, figures);
  }

  const recomputeHunts = coalesceCalls(async () => {
    for (const hunt of stores.hunt.getState().getAll().filter(hasOutdatedFigures)) {
      if (closeSignal.aborted || !device.isInForeground()) return;
      await recomputeHunt(hunt).catch((error: unknown) =>
        errorLog.logError('recomputeFigures', error),
      );
      await device.yieldToUi();
    }
  });

  function scheduleRun(): void {
    cancelStart?.();
    cancelStart = clock.startTimeout(() => void recomputeHunts(), START_DELAY_MS);
  }

  scheduleRun();
  const removeForegroundListener = device.onForegroundChange(scheduleRun);
  closeSignal.addEventListener('abort', () => {
    cancelStart?.();
    removeForegroundListener();
  });
}
