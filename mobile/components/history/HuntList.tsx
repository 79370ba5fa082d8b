import type { Hunt } from '@furrow/core';
import { useScrollToTop } from 'expo-router';
import { memo, useRef, type ReactElement } from 'react';
import { SectionList, View } from 'react-native';

import { useHistoryListProps } from '../../hooks/history/useHistoryListProps';
import { useHuntSections } from '../../hooks/history/useHistoryLists';
import type { HuntSection } from '../../utils/history/huntSections';
import { FirstPullGate } from '../sync/FirstPullGate';
import { SyncRefreshControl } from '../sync/SyncRefreshControl';
import { SectionHeading } from '../ui/SectionHeading';
import { WatchTaskCards } from '../watch/triage/WatchTaskCards';
import { NoHunts, NoMatchingHunts } from './HistoryEmptyStates';
import { HuntCard } from './HuntCard';
import { UnfinishedHuntCard } from './UnfinishedHuntCard';

function renderHunt({ item: hunt }: { item: Hunt }): ReactElement {
  return (
    <View className="pb-3">
      {hunt.status === 'finished' ? <HuntCard hunt={hunt} /> : <UnfinishedHuntCard hunt={hunt} />}
    </View>
  );
}

function renderHeading({ section }: { section: HuntSection }): ReactElement {
  return <SectionHeading title={section.key} className="pb-3 pt-2" />;
}

export const HuntList = memo(function HuntList({ query }: { query: string }): ReactElement {
  const { sections, hasHunts } = useHuntSections(query);
  const listProps = useHistoryListProps();
  const listRef = useRef<SectionList<Hunt, HuntSection>>(null);
  useScrollToTop(listRef);

  return (
    <SectionList
      // A new `key` resets the scroll offset.
      key={query}
      {...listProps}
      ref={listRef}
      sections={sections}
      renderItem={renderHunt}
      renderSectionHeader={renderHeading}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={query ? null : <WatchTaskCards className="py-2" />}
      refreshControl={<SyncRefreshControl />}
      ListEmptyComponent={
        hasHunts ? (
          NoMatchingHunts
        ) : (
          <FirstPullGate layout="hunts">
            <NoHunts />
          </FirstPullGate>
        )
      }
    />
  );
});
