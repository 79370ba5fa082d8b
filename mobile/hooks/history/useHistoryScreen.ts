import type { FindCategory } from '@furrow/core';
import { useDeferredValue, useState } from 'react';

export type HistoryTab = 'hunts' | 'finds';

interface HistoryScreenState {
  tab: HistoryTab;
  /** Null while the search field is closed. */
  searchText: string | null;
  /** Follows `searchText` at a lower priority, so that filtering never delays typing. */
  query: string;
  category: FindCategory | null;
  setTab: (tab: HistoryTab) => void;
  setSearchText: (searchText: string | null) => void;
  setCategory: (category: FindCategory | null) => void;
}

export function useHistoryScreen(): HistoryScreenState {
  const [tab, setTab] = useState<HistoryTab>('hunts');
  const [searchText, setSearchText] = useState<string | null>(null);
  const [category, setCategory] = useState<FindCategory | null>(null);
  const query = useDeferredValue(searchText?.trim() ?? '');
  return { tab, searchText, query, category, setTab, setSearchText, setCategory };
}
