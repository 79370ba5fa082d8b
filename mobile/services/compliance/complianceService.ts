import { complianceResponseSchema, MS_PER_DAY, type ComplianceRegion } from '@furrow/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { coalesceCalls } from '../../utils/coalesceCalls';
import type { PreferencesService } from '../account/preferencesService';
import type { AccountContext } from '../accountContext';
import { createDeviceState } from '../storage/storedState';
import { reportFailure } from '../sync/syncFailure';
import { getComplianceResult, type CheckedFields, type ComplianceResult } from './complianceResult';
import { getCurrentYear } from './currentYear';

const REFRESH_INTERVAL_MS = MS_PER_DAY;

interface RulesState {
  /** Null until this phone has downloaded the rules. */
  regions: ComplianceRegion[] | null;
  isLoading: boolean;
}

export interface ComplianceService {
  store: StoreApi<RulesState>;
  /** Uses the cached rules, so it never waits. A find's `complianceStatus` is only as of its last save. */
  checkFind(find: CheckedFields): ComplianceResult;
  /** Never rejects: after a failure the cached rules still apply. */
  refreshRules(): Promise<void>;
  /** Refreshes the rules once after launch, and then once a day. */
  refreshExpiredRules(): void;
}

export async function openComplianceService(
  context: AccountContext,
  preferencesService: PreferencesService,
): Promise<ComplianceService> {
  const { clock, keyValueStore } = context.adapters;
  // The rules are the same for every user, so the accounts on a phone share one copy.
  const cache = createDeviceState(keyValueStore, 'complianceRules');
  const cachedRegions = (await cache.loadState())?.regions ?? null;
  const store = createStore<RulesState>(() => ({ regions: cachedRegions, isLoading: false }));
  let expiresAtMs = 0;

  const refreshRules = coalesceCalls(async () => {
    store.setState({ isLoading: true });
    try {
      const response = await context.apiClient.sendRequest({
        method: 'GET',
        path: '/compliance/rules',
        responseSchema: complianceResponseSchema,
      });
      await cache.writeState(response);
      store.setState(response);
      expiresAtMs = clock.getNowMs() + REFRESH_INTERVAL_MS;
    } catch (error) {
      reportFailure(context, 'refreshRules', error);
    }
    store.setState({ isLoading: false });
  });

  return {
    store,
    refreshRules,

    refreshExpiredRules() {
      if (clock.getNowMs() >= expiresAtMs && !store.getState().isLoading) void refreshRules();
    },

    checkFind: (find) =>
      getComplianceResult(find, {
        hasPro: context.hasProAccess(),
        regionId: preferencesService.getPreferences().region,
        regions: store.getState().regions,
        currentYear: getCurrentYear(clock),
      }),
  };
}
