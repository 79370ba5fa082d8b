import type { AccurateFix } from '@furrow/core';
import { useMemo } from 'react';

import type { MapSource } from '../../../adapters/map/mapSource';
import { buildGuidanceSource } from '../../../utils/map/pointSources';
import { buildHeadingSource } from '../../../utils/map/spriteSources';
import { useFlagGuidance } from '../../flags/useFlagGuidance';
import { useHeading } from './useHeading';
import { useIsFixStale, usePositionSources } from './usePositionSources';

interface LivePosition {
  /** Null once the latest fix is stale. */
  currentFix: AccurateFix | null;
  headingDeg: number | null;
  /** The position dot, its heading, and the line to the flag that the user is going to. */
  sources: MapSource[];
}

export function useLivePosition(latestFix: AccurateFix | null): LivePosition {
  const currentFix = useIsFixStale() ? null : latestFix;
  const headingDeg = useHeading(currentFix);
  const { flag } = useFlagGuidance();
  const positionSources = usePositionSources(latestFix);
  const headingSources = useMemo(
    () => (currentFix && headingDeg !== null ? [buildHeadingSource(currentFix, headingDeg)] : []),
    [currentFix, headingDeg],
  );
  const guidanceSources = useMemo(
    () => (currentFix && flag ? [buildGuidanceSource(currentFix, flag)] : []),
    [currentFix, flag],
  );
  return {
    currentFix,
    headingDeg,
    sources: [...positionSources, ...headingSources, ...guidanceSources],
  };
}
