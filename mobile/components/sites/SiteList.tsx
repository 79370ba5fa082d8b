import { sortByFindRate, type SiteSummary } from '@furrow/core';
import { useRouter, useScrollToTop } from 'expo-router';
import { memo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useHistoryListProps } from '../../hooks/history/useHistoryListProps';
import { useSiteSummaries } from '../../hooks/sites/useSites';
import { useModalFlow } from '../../hooks/useModalFlow';
import { buildSearchText, parseSearchTerms } from '../../utils/history/searchText';
import { FirstPullGate } from '../sync/FirstPullGate';
import { SyncRefreshControl } from '../sync/SyncRefreshControl';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FilterChips } from '../ui/FilterChips';
import { SiteCard } from './SiteCard';
import { SiteFormSheet } from './SiteFormSheet';

const SORT_KEYS = ['lastVisit', 'findRate'] as const;

function renderSite({ item }: { item: SiteSummary }): ReactElement {
  return (
    <View className="pb-3">
      <SiteCard summary={item} />
    </View>
  );
}

export const SiteList = memo(function SiteList({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const summaries = useSiteSummaries();
  const [sortKey, setSortKey] = useState<(typeof SORT_KEYS)[number]>('lastVisit');
  const [isCreating, setIsCreating] = useState(false);
  const listProps = useHistoryListProps();
  const listRef = useRef<FlatList<SiteSummary>>(null);
  useScrollToTop(listRef);
  const terms = parseSearchTerms(query);
  const matches = summaries.filter(({ site }) =>
    terms.every((term) => term.isInText(buildSearchText([site.name, site.notes]))),
  );
  const createProps = {
    icon: 'add',
    label: t('sites.list.create'),
    onPress: () => setIsCreating(true),
  } as const;

  return (
    <>
      <FlatList
        // A new `key` resets the scroll offset.
        key={query}
        {...listProps}
        ref={listRef}
        data={sortKey === 'findRate' ? sortByFindRate(matches) : matches}
        keyExtractor={({ site }) => site.id}
        renderItem={renderSite}
        initialNumToRender={5}
        refreshControl={<SyncRefreshControl />}
        ListHeaderComponent={
          matches.length > 0 ? (
            <View className="pb-2">
              <FilterChips
                accessibilityLabel={t('sites.list.sortLabel')}
                options={SORT_KEYS.map((value) => ({
                  value,
                  label: t(`sites.list.sortKeys.${value}`),
                }))}
                value={sortKey}
                onChange={setSortKey}
              />
            </View>
          ) : null
        }
        ListFooterComponent={
          matches.length > 0 ? <Button {...createProps} variant="secondary" /> : null
        }
        ListEmptyComponent={
          summaries.length > 0 ? (
            <EmptyState
              illustration="noResults"
              title={t('sites.list.noResultsTitle')}
              message={t('sites.list.noResultsMessage')}
              className="-mt-3 justify-start py-0"
            />
          ) : (
            <FirstPullGate layout="hunts">
              <EmptyState
                illustration="noHunts"
                title={t('sites.list.emptyTitle')}
                message={t('sites.list.emptyMessage')}
                className="py-0"
              >
                <Button {...createProps} />
              </EmptyState>
            </FirstPullGate>
          )
        }
      />
      {isCreating && <NewSiteSheet onClose={() => setIsCreating(false)} />}
    </>
  );
});

/** It opens when it mounts, and leads to the new site's page. */
function NewSiteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const router = useRouter();
  const flow = useModalFlow('form', onClose);
  return (
    <SiteFormSheet
      {...flow.getModalProps('form')}
      site={null}
      onSaved={(siteId) => flow.endFlow(() => router.navigate(`/site/${siteId}`))}
      onClose={() => flow.endFlow()}
    />
  );
}
