import { useCallback, useEffect, useState } from 'react';

import { useWearServices } from './useWearServices';

interface PageControls {
  page: 'face' | 'controls';
  showFace(): void;
  showControls(): void;
}

/** Dimming returns to the face, so that a tap after any wrist raise is a gesture. */
export function usePage(): PageControls {
  const { store, gestureService, onBackPress } = useWearServices();
  const [page, setPage] = useState<PageControls['page']>('face');

  const showFace = useCallback((): void => {
    gestureService.restartWakeGuard();
    setPage('face');
  }, [gestureService]);

  useEffect(
    () => (page === 'controls' ? onBackPress(showFace) : undefined),
    [page, onBackPress, showFace],
  );

  useEffect(
    () =>
      store.subscribe(({ isDimmed }) => {
        if (isDimmed) setPage('face');
      }),
    [store],
  );

  return {
    page,
    showFace,
    showControls() {
      if (!store.getState().isDimmed) setPage('controls');
    },
  };
}
