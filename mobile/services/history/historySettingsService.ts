import type { StoreApi } from 'zustand/vanilla';

import type { AccountContext } from '../accountContext';
import { openAccountState, type AccountStates } from '../storage/storedState';

type HistorySettings = AccountStates['historySettings'];
export type FindLayout = HistorySettings['findLayout'];

export interface HistorySettingsService {
  store: StoreApi<HistorySettings>;
  setFindLayout(findLayout: FindLayout): Promise<void>;
}

export async function openHistorySettingsService(
  context: AccountContext,
): Promise<HistorySettingsService> {
  const { store, writeState } = await openAccountState(context, 'historySettings');
  return { store, setFindLayout: (findLayout) => writeState({ findLayout }) };
}
