import { useCallback } from 'react';

import type { LocationState } from '../../../store/locationStore';
import type { RecordingState } from '../../../store/recordingStore';
import { useAccount, useAdapters } from '../../useServices';
import { useVisibleSnapshot, type Subscribe } from '../../useVisibleSnapshot';

/** Well under 1000 ms, so that the hunt's timer displays every second. */
const TICK_INTERVAL_MS = 250;

export function useRecordingState<T>(selector: (state: RecordingState) => T): T {
  const { store } = useAccount().recordingService;
  return useVisibleSnapshot(store.subscribe, () => selector(store.getState()));
}

export function useLocationState<T>(selector: (state: LocationState) => T): T {
  const { store } = useAccount().locationService;
  return useVisibleSnapshot(store.subscribe, () => selector(store.getState()));
}

/**
 * For a value that depends on the time as well as on the location or the recording. The component
 * renders again only when the result of `getValue` changes.
 */
export function useLiveValue<T extends string | number | null>(getValue: () => T): T {
  const { clock } = useAdapters();
  const { locationService, recordingService } = useAccount();

  const subscribe = useCallback<Subscribe>(
    (listener) => {
      const removeLocationListener = locationService.store.subscribe(listener);
      const removeRecordingListener = recordingService.store.subscribe(listener);
      let cancelTick = clock.startTimeout(handleTick, TICK_INTERVAL_MS);

      function handleTick(): void {
        cancelTick = clock.startTimeout(handleTick, TICK_INTERVAL_MS);
        listener();
      }

      return () => {
        removeLocationListener();
        removeRecordingListener();
        cancelTick();
      };
    },
    [clock, locationService, recordingService],
  );

  return useVisibleSnapshot(subscribe, getValue);
}
