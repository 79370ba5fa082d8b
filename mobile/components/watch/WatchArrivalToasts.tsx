import type { WatchItemType } from '@furrow/core';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsInForeground } from '../../hooks/useIsInForeground';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { i18n } from '../../i18n/i18n';
import {
  summarizeArrivals,
  type ArrivalSummary,
  type ItemArrival,
} from '../../services/watch/arrivals';
import type { ToastOptions } from '../../store/toastStore';
import { formatWatchItemText } from '../../utils/watch/watchItemText';

/** The platform delivers a backlog one message at a time. Shorter gaps share one toast. */
const BURST_GAP_MS = 400;

function buildPlaceAction(): ToastOptions['action'] {
  return {
    label: i18n.t('watch.arrivals.place'),
    onPress: () => router.navigate('/watch/unplaced'),
  };
}

function buildArrivalToast(arrival: ItemArrival): ToastOptions {
  const { id, type, outcome } = arrival;
  const message = formatWatchItemText(`watch.arrivals.${outcome}`, arrival);
  if (outcome === 'undone') return { kind: 'info', message };
  if (outcome === 'unplaced') return { kind: 'info', message, action: buildPlaceAction() };
  if (type === 'flag') return { kind: 'flag', message };
  if (type === 'trash') return { message };

  const label = i18n.t('watch.arrivals.addDetails');
  return { message, action: { label, onPress: () => router.push(`/find/${id}/edit`) } };
}

function formatItemCounts(counts: Record<WatchItemType, number>): string {
  const items = (['find', 'flag', 'trash'] as const)
    .filter((type) => counts[type] > 0)
    .map((type) => i18n.t(`watch.arrivals.${type}Count`, { count: counts[type] }));
  const lastItem = items.pop() ?? '';
  if (items.length === 0) return lastItem;
  return i18n.t('watch.arrivals.list', { firstItems: items.join(', '), lastItem });
}

function buildToast(summary: ArrivalSummary): ToastOptions {
  switch (summary.kind) {
    case 'hunt': {
      const onPress = (): void => router.push(`/hunt/${summary.huntId}/summary`);
      const action = { label: i18n.t('watch.arrivals.viewHunt'), onPress };
      return { message: i18n.t('watch.arrivals.hunt'), action };
    }
    case 'single':
      return buildArrivalToast(summary.arrival);
    case 'undone':
      return { kind: 'info', message: i18n.t('watch.arrivals.undoneCount', summary) };
    case 'added': {
      const items = formatItemCounts(summary.counts);
      const action = summary.unplacedCount > 0 ? buildPlaceAction() : undefined;
      return { message: i18n.t('watch.arrivals.added', { items }), action };
    }
  }
}

/** Announces what the watch delivers. Arrivals in the background wait for the foreground. */
export function WatchArrivalToasts(): null {
  const { watchService } = useServices();
  const { showToast } = useToast();
  const { arrivals } = useStore(watchService.arrivalStore);
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!isInForeground || arrivals.length === 0) return;
    const timeoutId = setTimeout(() => {
      const summary = summarizeArrivals(watchService.arrivalStore.getState().arrivals);
      watchService.clearArrivals();
      if (summary) showToast(buildToast(summary));
    }, BURST_GAP_MS);
    return () => clearTimeout(timeoutId);
  }, [arrivals, isInForeground, showToast, watchService]);

  return null;
}
