import { createContext } from 'react';

import type { TapGuardStore } from '../store/tapGuardStore';
import { useRequiredContext } from './useServices';

export const TapGuardContext = createContext<TapGuardStore | null>(null);

export function useTapGuard(): TapGuardStore {
  return useRequiredContext(TapGuardContext, 'TapGuardContext');
}
