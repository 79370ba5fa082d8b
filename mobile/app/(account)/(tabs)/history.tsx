import type { ReactElement } from 'react';

import { FindList } from '../../../components/history/FindList';
import { HistoryHeader } from '../../../components/history/HistoryHeader';
import { HuntList } from '../../../components/history/HuntList';
import { Screen } from '../../../components/layout/Screen';
import { SiteList } from '../../../components/sites/SiteList';
import { useHistoryScreen } from '../../../hooks/history/useHistoryScreen';

export default function HistoryScreen(): ReactElement {
  const { tab, searchText, query, filter, layout, updateView, setLayout } = useHistoryScreen();

  return (
    <Screen>
      <HistoryHeader
        tab={tab}
        searchText={searchText}
        layout={layout}
        onViewChange={updateView}
        onLayoutChange={setLayout}
      />
      {tab === 'hunts' && <HuntList query={query} />}
      {tab === 'finds' && (
        <FindList query={query} filter={filter} layout={layout} onViewChange={updateView} />
      )}
      {tab === 'sites' && <SiteList query={query} />}
    </Screen>
  );
}
