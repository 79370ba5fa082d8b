import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { WearServices } from '../services/createWearServices';
import type { WearState } from '../store/wearStore';

export const WearServicesContext = createContext<WearServices | null>(null);

export function useWearServices(): WearServices {
  const services = useContext(WearServicesContext);
  if (!services) throw new Error('Cannot read WearServicesContext: no provider is mounted');
  return services;
}

/** Results are compared shallowly, so `selector` may build an array or an object. */
export function useWearState<T>(selector: (state: WearState) => T): T {
  return useStore(useWearServices().store, useShallow(selector));
}
