import { SPACING } from '@furrow/theme';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useDockedScrollProps } from '../../../hooks/useToastDock';
import { isFind, type HuntEvent } from '../../../utils/hunts/huntEvents';
import { joinCaption } from '../../../utils/measureFormatters';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { EventRow } from '../EventRow';

interface HuntEventListProps {
  events: readonly HuntEvent[];
  onEventPress: (event: HuntEvent) => void;
  /** Displayed above the rows, and scrolls with them. */
  children: ReactNode;
}

export function HuntEventList({
  events,
  onEventPress,
  children,
}: HuntEventListProps): ReactElement {
  const { t } = useTranslation();
  const scrollProps = useDockedScrollProps({ paddingHorizontal: SPACING.lg });
  const findCount = events.filter(isFind).length;
  const flagCount = events.length - findCount;
  const heading = joinCaption([
    findCount > 0 && t('hunts.findCount', { count: findCount }),
    flagCount > 0 && t('hunts.flagCount', { count: flagCount }),
  ]);

  return (
    <FlatList
      data={events}
      renderItem={({ item }) => (
        <View className="pb-2">
          <EventRow event={item} onPress={() => onEventPress(item)} />
        </View>
      )}
      ListHeaderComponent={
        <View className="gap-3 pb-2 pt-1">
          {children}
          {heading ? <SectionHeading title={heading} /> : null}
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
