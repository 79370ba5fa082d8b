import { complianceResponseSchema, isTrash, MS_PER_DAY, type ComplianceRegion } from '@furrow/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { coalesceCalls } from '../../utils/coalesceCalls';
import type { PreferencesService } from '../account/preferencesService';
import type { AccountContext } from '../accountContext';
import { listCompanions } from '../finds/findGroups';
import type { RecordEdit } from '../storage/recordEdits';
import { createDeviceState } from '../storage/storedState';
import { reportFailure } from '../sync/syncFailure';
import {
  getComplianceResult,
  getFindReport,
  type CheckedFind,
  type ComplianceInputs,
  type ComplianceResult,
  type FindReport,
} from './complianceResult';
import { startReportReminders } from './reportReminders';

const REFRESH_INTERVAL_MS = MS_PER_DAY;

interface RulesState {
  /** Null until this phone has downloaded the rules. */
  regions: ComplianceRegion[] | null;
  isLoading: boolean;
}

export interface ComplianceService {
  store: StoreApi<RulesState>;
  /** Uses the cached rules, so it never waits. A find's `complianceStatus` is only as of its last save. */
  checkFind(find: CheckedFind): ComplianceResult;
  getReport(find: CheckedFind): FindReport | null;
  /** The region that a new find gets. */
  getCurrentRegionId(): string | null;
  /** A find without a region first gets the previous one, so that its result does not change. */
  setCurrentRegion(regionId: string): Promise<void>;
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

  const getCurrentRegionId = (): string | null => preferencesService.getPreferences().region;

  function getInputs(): ComplianceInputs {
    return {
      hasPro: context.hasProAccess(),
      defaultRegionId: getCurrentRegionId(),
      regions: store.getState().regions,
      getCompanions: (find) => listCompanions(context.stores.find.getState(), find),
    };
  }

  const getReport = (find: CheckedFind): FindReport | null => getFindReport(find, getInputs());
  startReportReminders(context, { getReport, store });

  return {
    store,
    getReport,
    getCurrentRegionId,
    checkFind: (find) => getComplianceResult(find, getInputs()),
    refreshRules,

    refreshExpiredRules() {
      if (clock.getNowMs() >= expiresAtMs && !store.getState().isLoading) void refreshRules();
    },

    async setCurrentRegion(regionId) {
      const changes = { region: getCurrentRegionId() };
      const edits = context.stores.find
        .getState()
        .getAll()
        .filter((find) => find.region === null && !isTrash(find))
        .map(({ id }): RecordEdit => ({ type: 'update', entity: 'find', id, changes }));
      if (changes.region) await context.repository.writeEdits(edits);
      await preferencesService.updatePreferences({ region: regionId });
    },
  };
}
