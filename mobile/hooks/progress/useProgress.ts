import { useMemo } from 'react';

import { computeProgress, type Progress } from '../../utils/progress/computeProgress';
import { useStatusTimeMs } from '../permissions/usePermissionEntries';
import { useSiteIndex } from '../sites/useSites';
import { useRecords } from '../useRecords';
import { useAdapters } from '../useServices';

export function useProgress(): Progress {
  const { clock } = useAdapters();
  const hunts = useRecords('hunt');
  const finds = useRecords('find');
  const flags = useRecords('flag');
  const permissions = useRecords('permission');
  const siteIndex = useSiteIndex();
  // `useStatusTimeMs` is precise enough, because the week and the month change only at midnight.
  const epochMs = useStatusTimeMs();

  return useMemo(() => {
    const now = { epochMs, utcOffsetMinutes: clock.getUtcOffsetMinutes(epochMs) };
    return computeProgress({ hunts, finds, flags, permissions }, siteIndex, now);
  }, [clock, epochMs, finds, flags, hunts, permissions, siteIndex]);
}
