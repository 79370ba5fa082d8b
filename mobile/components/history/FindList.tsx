import { router, useScrollToTop } from 'expo-router';
import { memo, useRef, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { useHistoryListProps } from '../../hooks/history/useHistoryListProps';
import { useFindRows } from '../../hooks/history/useHistoryLists';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { FindLayout } from '../../services/history/historySettingsService';
import type { FindFilter, FindListRow } from '../../utils/history/findRows';
import { FindTile } from '../finds/FindTile';
import { FindRecordsRow } from '../pdf/FindRecordsRow';
import { FirstPullGate } from '../sync/FirstPullGate';
import { SyncRefreshControl } from '../sync/SyncRefreshControl';
import { WatchTaskCards } from '../watch/triage/WatchTaskCards';
import { FindFilterChips } from './FindFilterChips';
import { CompactFindRow, GroupHeading, TrashRow } from './FindListRows';
import { NoFinds, NoMatchingFinds } from './HistoryEmptyStates';

const VISIBLE_ROW_COUNTS = { list: 11, grid: 5 };

interface FindListProps {
  query: string;
  filter: FindFilter;
  layout: FindLayout;
  onViewChange: (changes: { filter: FindFilter }) => void;
}

function openFind(findId: string): void {
  router.navigate(`/find/${findId}`);
}

export const FindList = memo(function FindList({
  query,
  filter,
  layout,
  onViewChange,
}: FindListProps): ReactElement {
  const rowLayout = useIsLargeText() && layout === 'grid' ? 'column' : layout;
  const { rows, hasFinds, getReport } = useFindRows(query, filter, rowLayout);
  const listProps = useHistoryListProps();
  const listRef = useRef<FlatList<FindListRow>>(null);
  useScrollToTop(listRef);
  const setFilter = (nextFilter: FindFilter): void => onViewChange({ filter: nextFilter });

  function renderRow({ item: row }: { item: FindListRow }): ReactElement {
    switch (row.type) {
      case 'heading':
        return <GroupHeading find={row.find} />;
      case 'find':
        return <CompactFindRow find={row.find} getReport={getReport} onPress={openFind} />;
      case 'trash':
        return (
          <TrashRow
            pieces={row.pieces}
            huntId={row.find.huntId}
            onPress={() => setFilter('trash')}
          />
        );
      case 'tiles':
        return (
          <View className="flex-row gap-3 pb-3 pt-1">
            <FindTile find={row.find} onPress={openFind} className="flex-1" />
            {rowLayout === 'grid' && (
              <View className="flex-1">
                {row.secondFind && <FindTile find={row.secondFind} onPress={openFind} />}
              </View>
            )}
          </View>
        );
    }
  }

  return (
    <>
      {hasFinds && <FindFilterChips filter={filter} onChange={setFilter} />}
      <FlatList
        // A new `key` resets the scroll offset.
        key={`${layout}:${filter}:${query}`}
        {...listProps}
        ref={listRef}
        data={rows}
        initialNumToRender={VISIBLE_ROW_COUNTS[layout]}
        renderItem={renderRow}
        ListHeaderComponent={query || filter ? null : <WatchTaskCards className="pt-2" />}
        ListFooterComponent={
          filter === 'toReport' && !query && rows.length > 0 ? (
            <View className="pt-3">
              <FindRecordsRow />
            </View>
          ) : null
        }
        refreshControl={<SyncRefreshControl />}
        ListEmptyComponent={
          hasFinds ? (
            <NoMatchingFinds
              filter={filter}
              hasQuery={query !== ''}
              onClearFilter={() => setFilter(null)}
            />
          ) : (
            <FirstPullGate layout="finds">
              <NoFinds />
            </FirstPullGate>
          )
        }
      />
    </>
  );
});
