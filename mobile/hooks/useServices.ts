import { createContext, useContext, type Context } from 'react';

import type { Adapters } from '../adapters/adapters';
import type { Services } from '../services/createServices';
import type { Account } from '../services/openAccount';

export const AdaptersContext = createContext<Adapters | null>(null);
export const ServicesContext = createContext<Services | null>(null);
export const CurrentAccountContext = createContext<Account | null>(null);

function useRequiredContext<T>(context: Context<T | null>, contextName: string): T {
  const value = useContext(context);
  if (!value) throw new Error(`Cannot read ${contextName}: no provider is mounted`);
  return value;
}

export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext, 'AdaptersContext');
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

/** For routes in the `(account)` group, which is mounted only while a user is signed in. */
export function useAccount(): Account {
  return useRequiredContext(CurrentAccountContext, 'CurrentAccountContext');
}
