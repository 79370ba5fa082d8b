import {
  computeAchievements,
  computeMonthlyTotals,
  computeProgressTotals,
  type Achievement,
  type MonthlyTotal,
  type ProgressTotals,
} from '@furrow/core';
import { useMemo } from 'react';

import { useStatusTimeMs } from '../permissions/usePermissionEntries';
import { useRecords } from '../useRecords';
import { useAdapters } from '../useServices';

interface Progress {
  totals: ProgressTotals;
  monthlyTotals: MonthlyTotal[];
  achievements: Achievement[];
}

export function useProgress(): Progress {
  const { clock } = useAdapters();
  const hunts = useRecords('hunt');
  const finds = useRecords('find');
  const permissions = useRecords('permission');
  // `useStatusTimeMs` is precise enough, because the week and the month change only at midnight.
  const epochMs = useStatusTimeMs();

  return useMemo(() => {
    const now = { epochMs, utcOffsetMinutes: clock.getUtcOffsetMinutes(epochMs) };
    return {
      totals: computeProgressTotals(hunts, finds),
      monthlyTotals: computeMonthlyTotals(hunts, now),
      achievements: computeAchievements({ hunts, finds, permissions }, now),
    };
  }, [clock, epochMs, finds, hunts, permissions]);
}
