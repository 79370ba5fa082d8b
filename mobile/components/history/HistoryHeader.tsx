import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HistoryTab } from '../../hooks/history/useHistoryScreen';
import { TabHeader } from '../layout/TabHeader';
import { SyncStatusButton } from '../sync/SyncStatusButton';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';

const HISTORY_TABS: HistoryTab[] = ['hunts', 'finds'];

interface HistoryHeaderProps {
  tab: HistoryTab;
  /** Null while the search field is closed. */
  searchText: string | null;
  onTabChange: (tab: HistoryTab) => void;
  onSearchTextChange: (searchText: string | null) => void;
}

export function HistoryHeader({
  tab,
  searchText,
  onTabChange,
  onSearchTextChange,
}: HistoryHeaderProps): ReactElement {
  const { t } = useTranslation();
  const searchButton = (
    <IconButton
      icon="search-outline"
      iconSize={24}
      label={t('history.search.open')}
      onPress={() => onSearchTextChange('')}
      className="-mr-3"
    />
  );

  return (
    <>
      {searchText === null ? (
        <TabHeader
          title={t('navigation.tabs.history')}
          trailing={
            <>
              <SyncStatusButton variant="header" />
              {searchButton}
            </>
          }
        />
      ) : (
        <View className="mb-1.5 mt-2.5 flex-row items-center pl-4">
          <SearchField
            autoFocus
            value={searchText}
            placeholder={t(`history.search.placeholders.${tab}`)}
            onChangeText={onSearchTextChange}
            className="flex-1"
          />
          <Button
            label={t('common.cancel')}
            variant="text"
            size="compact"
            onPress={() => onSearchTextChange(null)}
          />
        </View>
      )}
      <View className="px-4 pb-2">
        <SegmentedControl
          options={HISTORY_TABS.map((value) => ({ value, label: t(`history.tabs.${value}`) }))}
          value={tab}
          onChange={onTabChange}
        />
      </View>
    </>
  );
}
