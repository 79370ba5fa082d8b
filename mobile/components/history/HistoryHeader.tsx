import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HistoryTab } from '../../hooks/useHistoryScreen';
import { TabHeader } from '../layout/TabHeader';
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
  const isSearching = searchText !== null;
  const searchButton = (
    <IconButton
      icon={isSearching ? 'close' : 'search-outline'}
      iconSize={24}
      label={isSearching ? t('history.search.close') : t('history.search.open')}
      onPress={() => onSearchTextChange(isSearching ? null : '')}
      className="-mr-3"
    />
  );

  return (
    <>
      <TabHeader title={t('navigation.tabs.history')} trailing={searchButton} />
      <View className="gap-2 px-4 pb-2">
        {isSearching && (
          <SearchField
            autoFocus
            value={searchText}
            placeholder={t(`history.search.placeholders.${tab}`)}
            onChangeText={onSearchTextChange}
          />
        )}
        <SegmentedControl
          options={HISTORY_TABS.map((value) => ({ value, label: t(`history.tabs.${value}`) }))}
          value={tab}
          onChange={onTabChange}
        />
      </View>
    </>
  );
}
