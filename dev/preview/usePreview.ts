import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppProcessState } from './host/appProcess';
import type { HostState } from './host/hostState';
import type { Preview } from './preview';

export const PreviewContext = createContext<Preview | null>(null);

export function usePreview(): Preview {
  const preview = use(PreviewContext);
  if (!preview) throw new Error('usePreview requires a PreviewContext provider');
  return preview;
}

export function useHostState<T>(selectValue: (state: HostState) => T): T {
  return useStore(usePreview().host.store, selectValue);
}

export function useAppProcess(): AppProcessState {
  return useStore(usePreview().host.appProcess.store);
}

export function useFormattedTime(format: Intl.DateTimeFormat): string {
  return useHostState(({ nowMs }) => format.format(nowMs));
}
