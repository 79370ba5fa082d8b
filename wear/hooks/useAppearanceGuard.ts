import { canPressControl } from '@furrow/core';
import { useState } from 'react';

import { selectIsGlovesEnabled } from '../store/selectors';
import { useWearServices } from './useWearServices';

/** Returns a function that applies `canPressControl` to the time since the component mounted. */
export function useAppearanceGuard(): () => boolean {
  const { clock, store } = useWearServices();
  const [appearedAtMs] = useState(() => clock.getMonotonicMs());

  return () =>
    canPressControl({
      appearedAtMs,
      touchedAtMs: clock.getMonotonicMs(),
      isGlovesEnabled: selectIsGlovesEnabled(store.getState()),
    });
}
