import { useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, useDeferredValue, useState } from 'react';
import { useStore } from 'zustand';

import type { FindLayout } from '../../services/history/historySettingsService';
import type { FindFilter } from '../../utils/history/findRows';
import { useAsyncAction } from '../useAsyncAction';
import { useAccount } from '../useServices';

export type HistoryTab = 'hunts' | 'finds' | 'sites';

export interface HistoryView {
  tab: HistoryTab;
  /** Null while the search field is closed. */
  searchText: string | null;
  filter: FindFilter;
}

interface HistoryScreenState extends HistoryView {
  /** Follows `searchText` at a lower priority, so that filtering never delays typing. */
  query: string;
  layout: FindLayout;
  updateView: (changes: Partial<HistoryView>) => void;
  setLayout: (layout: FindLayout) => void;
}

const INITIAL_VIEW: HistoryView = { tab: 'hunts', searchText: null, filter: null };
const TO_REPORT_VIEW: HistoryView = { tab: 'finds', searchText: null, filter: 'toReport' };

/** The route parameter `filter=toReport` overrides the view until the user changes it. */
export function useHistoryScreen(): HistoryScreenState {
  const router = useRouter();
  const isLinked = useLocalSearchParams<{ filter?: string }>().filter === 'toReport';
  const { store, setFindLayout } = useAccount().historySettingsService;
  const { findLayout: layout } = useStore(store);
  const [setLayout] = useAsyncAction('setFindLayout', setFindLayout);
  const [chosenView, setChosenView] = useState(INITIAL_VIEW);
  const view = isLinked ? TO_REPORT_VIEW : chosenView;
  const query = useDeferredValue(view.searchText?.trim() ?? '');

  const updateView = useCallback(
    (changes: Partial<HistoryView>) => {
      setChosenView((previous) => ({ ...(isLinked ? TO_REPORT_VIEW : previous), ...changes }));
      if (isLinked) router.setParams({ filter: undefined });
    },
    [isLinked, router],
  );

  return { ...view, query, layout, setLayout, updateView };
}
