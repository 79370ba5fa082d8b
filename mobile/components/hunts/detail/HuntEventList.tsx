import { isTrash, isOpenFlag, type Hunt } from '@furrow/core';
import { SPACING } from '@furrow/theme';
import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useFormatters } from '../../../hooks/useFormatters';
import { useHuntRecords } from '../../../hooks/useRecords';
import { useDockedScrollProps } from '../../../hooks/useToastDock';
import { isFind, type HuntEvent } from '../../../utils/hunts/huntEvents';
import { formatHuntTotals } from '../../../utils/hunts/huntTotalsText';
import { Button } from '../../ui/Button';
import { SectionHeading } from '../../ui/SectionHeading';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { EventRow } from '../EventRow';

interface HuntEventListProps {
  hunt: Hunt;
  events: readonly HuntEvent[];
  isTrashVisible: boolean;
  onTrashVisibleChange: (isTrashVisible: boolean) => void;
  onEventPress: (event: HuntEvent) => void;
  /** Displayed above the rows, and scrolls with them. */
  children: ReactNode;
}

export function HuntEventList({
  hunt,
  events,
  isTrashVisible,
  onTrashVisibleChange,
  onEventPress,
  children,
}: HuntEventListProps): ReactElement {
  const { t } = useTranslation();
  const scrollProps = useDockedScrollProps({ paddingHorizontal: SPACING.lg });
  const router = useRouter();
  const finds = useHuntRecords('find', hunt.id);
  const openFlagCount = events.filter((event) => !isFind(event) && isOpenFlag(event)).length;
  const heading = formatHuntTotals(hunt, finds, openFlagCount, useFormatters());

  return (
    <FlatList
      // During a hunt, the latest item is the one most likely to need a correction.
      data={hunt.status === 'finished' ? events : [...events].reverse()}
      renderItem={({ item }) => (
        <View className="pb-2">
          <EventRow event={item} onPress={() => onEventPress(item)} />
        </View>
      )}
      ListHeaderComponent={
        <View className="gap-3 pb-2 pt-1">
          {children}
          <SectionHeading title={heading} />
          <Button
            variant="secondary"
            size="compact"
            icon="add"
            label={t('hunts.detail.addFind')}
            onPress={() => router.push(`/log-find?huntId=${hunt.id}`)}
          />
          {finds.some(isTrash) && (
            <SwitchRow
              icon="trash"
              label={t('hunts.detail.showTrash')}
              isOn={isTrashVisible}
              onChange={onTrashVisibleChange}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <Text variant="footnote" className="py-6 text-center">
          {t('hunts.detail.noEvents')}
        </Text>
      }
      indicatorStyle="white"
      {...scrollProps}
    />
  );
}
