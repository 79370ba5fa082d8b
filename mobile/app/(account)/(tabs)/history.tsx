import type { ReactElement } from 'react';

import { FindGrid } from '../../../components/history/FindGrid';
import { HistoryHeader } from '../../../components/history/HistoryHeader';
import { HuntList } from '../../../components/history/HuntList';
import { Screen } from '../../../components/layout/Screen';
import { useHistoryScreen } from '../../../hooks/history/useHistoryScreen';

export default function HistoryScreen(): ReactElement {
  const { tab, searchText, query, category, setTab, setSearchText, setCategory } =
    useHistoryScreen();

  return (
    <Screen>
      <HistoryHeader
        tab={tab}
        searchText={searchText}
        onTabChange={setTab}
        onSearchTextChange={setSearchText}
      />
      {tab === 'hunts' ? (
        <HuntList query={query} />
      ) : (
        <FindGrid query={query} category={category} onCategoryChange={setCategory} />
      )}
    </Screen>
  );
}
