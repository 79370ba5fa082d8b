import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Preview } from './preview';
import type { AppProcessState } from './world/appProcess';
import type { WorldState } from './world/worldState';

export const PreviewContext = createContext<Preview | null>(null);

export function usePreview(): Preview {
  const preview = use(PreviewContext);
  if (!preview) throw new Error('usePreview requires a PreviewContext provider');
  return preview;
}

export function useWorldState<T>(selectValue: (state: WorldState) => T): T {
  return useStore(usePreview().world.store, selectValue);
}

export function useAppProcess(): AppProcessState {
  return useStore(usePreview().world.appProcess.store);
}

export function useFormattedTime(format: Intl.DateTimeFormat): string {
  return useWorldState(({ nowMs }) => format.format(nowMs));
}
