import {
  computeAchievements,
  computeMonthlyTotals,
  computeProgressTotals,
  type Achievement,
  type MonthlyTotal,
  type ProgressTotals,
} from '@furrow/core';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { AccountContext } from '../services/accountContext';
import { useAccount } from './useServices';

interface Progress {
  totals: ProgressTotals;
  monthlyTotals: MonthlyTotal[];
  achievements: Achievement[];
}

function computeProgress({ adapters: { clock }, stores }: AccountContext): Progress {
  const epochMs = clock.getNowMs();
  const now = { epochMs, utcOffsetMinutes: clock.getUtcOffsetMinutes(epochMs) };
  const hunts = stores.hunt.getState().getAll();
  const finds = stores.find.getState().getAll();
  const permissions = stores.permission.getState().getAll();
  return {
    totals: computeProgressTotals(hunts, finds),
    monthlyTotals: computeMonthlyTotals(hunts, now),
    achievements: computeAchievements({ hunts, finds, permissions }, now),
  };
}

/** A tab stays mounted, so this follows the records only while its screen is focused. */
export function useProgress(): Progress {
  const account = useAccount();
  const [progress, setProgress] = useState(() => computeProgress(account));

  useFocusEffect(
    useCallback(() => {
      const updateProgress = (): void => setProgress(computeProgress(account));
      const { hunt, find, permission } = account.stores;
      const removeListeners = [hunt, find, permission].map((store) =>
        store.subscribe(updateProgress),
      );
      updateProgress();
      return () => removeListeners.forEach((removeListener) => removeListener());
    }, [account]),
  );

  return progress;
}
