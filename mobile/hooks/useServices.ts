import type { User } from '@furrow/core';
import { createContext, useContext, type Context } from 'react';
import type { StoreApi } from 'zustand';

import type { Adapters } from '../adapters/adapters';
import type { SessionState } from '../services/account/session/sessionService';
import type { Services } from '../services/createServices';
import type { AccountServices } from '../services/openAccount';

/** Omits storage and the API client, which screens reach only through a service. */
type ScreenAdapters = Omit<
  Adapters,
  'apiClient' | 'fileStore' | 'keyValueStore' | 'legacyStore' | 'tokenStore'
>;

/** `SessionState` with `account` narrowed to `AccountServices`. */
export type ScreenSession =
  | Extract<SessionState, { account: null }>
  | { status: 'signedIn'; user: User; account: AccountServices }
  | { status: 'expired'; user: User; account: AccountServices; restorableUntil: string | null };

interface ScreenServices extends Omit<Services, 'sessionService'> {
  sessionService: {
    store: Omit<StoreApi<ScreenSession>, 'setState'>;
    loadAccount(): Promise<unknown>;
    endSession(): Promise<void>;
    eraseAccount(userId: string): Promise<void>;
  };
}

export const AdaptersContext = createContext<ScreenAdapters | null>(null);
export const ServicesContext = createContext<ScreenServices | null>(null);
export const CurrentAccountContext = createContext<AccountServices | null>(null);

export function useRequiredContext<T>(context: Context<T | null>, contextName: string): T {
  const value = useContext(context);
  if (!value) throw new Error(`Cannot read ${contextName}: no provider is mounted`);
  return value;
}

export function useAdapters(): ScreenAdapters {
  return useRequiredContext(AdaptersContext, 'AdaptersContext');
}

export function useServices(): ScreenServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

/** For routes in the `(account)` group, which is mounted only while a user is signed in. */
export function useAccount(): AccountServices {
  return useRequiredContext(CurrentAccountContext, 'CurrentAccountContext');
}
