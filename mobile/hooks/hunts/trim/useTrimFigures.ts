import type { Hunt, Track } from '@furrow/core';
import { useEffect, useState } from 'react';

import type { TimeRange } from '../../../utils/hunts/huntFigures';
import { useAccount, useServices } from '../../useServices';

type Figures = Pick<Hunt, 'distanceM' | 'areaM2'>;

interface TrimFigures {
  figures: Figures;
  /** True while `figures` are still those of an earlier range. */
  isStale: boolean;
}

/** The figures of `hunt` after a trim to `range`. A new `range` cancels the running analysis. */
export function useTrimFigures(hunt: Hunt, track: Track, range: TimeRange): TrimFigures {
  const { errorLog } = useServices();
  const { huntCorrectionService } = useAccount();
  const [result, setResult] = useState<{ range: TimeRange; figures: Figures }>();
  const isWholeTrack = range.startMs === track.startedAtMs && range.endMs === track.endedAtMs;

  useEffect(() => {
    if (isWholeTrack) return;
    const controller = new AbortController();
    huntCorrectionService.previewTrim(track, range, controller.signal).then(
      (figures) => figures && setResult({ range, figures }),
      (error: unknown) => errorLog.logError('previewTrim', error),
    );
    return () => controller.abort();
  }, [errorLog, huntCorrectionService, isWholeTrack, range, track]);

  if (isWholeTrack) return { figures: hunt, isStale: false };
  return { figures: result?.figures ?? hunt, isStale: result?.range !== range };
}
