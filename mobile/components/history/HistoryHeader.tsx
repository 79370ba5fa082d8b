import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HistoryTab, HistoryView } from '../../hooks/history/useHistoryScreen';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { FindLayout } from '../../services/history/historySettingsService';
import { TabHeader } from '../layout/TabHeader';
import { SyncStatusButton } from '../sync/SyncStatusButton';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';

const HISTORY_TABS: HistoryTab[] = ['hunts', 'finds', 'sites'];
const LAYOUT_ICONS = { list: 'list-outline', grid: 'grid-outline' } as const;

interface HistoryHeaderProps extends Pick<HistoryView, 'tab' | 'searchText'> {
  layout: FindLayout;
  onViewChange: (changes: Partial<HistoryView>) => void;
  onLayoutChange: (layout: FindLayout) => void;
}

export function HistoryHeader({
  tab,
  searchText,
  layout,
  onViewChange,
  onLayoutChange,
}: HistoryHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const setSearchText = (text: string | null): void => onViewChange({ searchText: text });
  const cancelProps = { label: t('common.cancel'), onPress: () => setSearchText(null) };
  const otherLayout = layout === 'list' ? 'grid' : 'list';
  const layoutButton = (
    <IconButton
      icon={LAYOUT_ICONS[otherLayout]}
      label={t(`history.showLayout.${otherLayout}`)}
      onPress={() => onLayoutChange(otherLayout)}
    />
  );
  const searchButton = (
    <IconButton
      icon="search-outline"
      iconSize={24}
      label={t('history.search.open')}
      onPress={() => setSearchText('')}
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
              {tab === 'finds' && layoutButton}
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
            onChangeText={setSearchText}
            className="flex-1"
          />
          {isLargeText ? (
            <IconButton {...cancelProps} icon="close" iconSize={24} className="mx-1" />
          ) : (
            <Button {...cancelProps} variant="text" size="compact" />
          )}
        </View>
      )}
      <View className="px-4 pb-2">
        <SegmentedControl
          options={HISTORY_TABS.map((value) => ({ value, label: t(`history.tabs.${value}`) }))}
          value={tab}
          onChange={(nextTab) => onViewChange({ tab: nextTab })}
        />
      </View>
    </>
  );
}
