import type { Find, FindCategory } from '@furrow/core';
import { router, useScrollToTop } from 'expo-router';
import { memo, useRef, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { useHistoryListProps } from '../../hooks/history/useHistoryListProps';
import { useFilteredFinds } from '../../hooks/history/useHistoryLists';
import { FindTile } from '../finds/FindTile';
import { FirstPullGate } from '../sync/FirstPullGate';
import { SyncRefreshControl } from '../sync/SyncRefreshControl';
import { WatchTaskCards } from '../watch/triage/WatchTaskCards';
import { CategoryFilter } from './CategoryFilter';
import { NoFinds, NoMatchingFinds } from './HistoryEmptyStates';

const VISIBLE_ROW_COUNT = 4;

interface FindGridProps {
  query: string;
  category: FindCategory | null;
  onCategoryChange: (category: FindCategory | null) => void;
}

function openFind(findId: string): void {
  router.navigate(`/find/${findId}`);
}

function renderFind({ item: find, index }: { item: Find; index: number }): ReactElement {
  return (
    <View className={`w-1/2 pb-4 ${index % 2 === 0 ? 'pr-1.5' : 'pl-1.5'}`}>
      <FindTile find={find} onPress={openFind} />
    </View>
  );
}

export const FindGrid = memo(function FindGrid({
  query,
  category,
  onCategoryChange,
}: FindGridProps): ReactElement {
  const { finds, hasFinds } = useFilteredFinds(query, category);
  const listProps = useHistoryListProps();
  const listRef = useRef<FlatList<Find>>(null);
  useScrollToTop(listRef);
  const noMatches = (
    <NoMatchingFinds category={category} onClearCategory={() => onCategoryChange(null)} />
  );

  return (
    <>
      {hasFinds && <CategoryFilter category={category} onChange={onCategoryChange} />}
      <FlatList
        // A new `key` resets the scroll offset.
        key={`${category}:${query}`}
        {...listProps}
        ref={listRef}
        data={finds}
        numColumns={2}
        initialNumToRender={VISIBLE_ROW_COUNT}
        renderItem={renderFind}
        ListHeaderComponent={query || category ? null : <WatchTaskCards className="pb-3" />}
        refreshControl={<SyncRefreshControl />}
        ListEmptyComponent={
          hasFinds ? (
            noMatches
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
