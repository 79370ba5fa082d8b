import { isOpenFlag, isTrash, sortByTime, type Find, type Hunt } from '@furrow/core';
import { SPACING } from '@furrow/theme';
import { useRouter } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useFormatters } from '../../../hooks/useFormatters';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useHuntRecords } from '../../../hooks/useRecords';
import { formatHuntTotals } from '../../../utils/hunts/huntTotalsText';
import { FindTile } from '../../finds/FindTile';
import { SectionHeading } from '../../ui/SectionHeading';
import { CategoryTotals } from './CategoryTotals';

const COLUMN_COUNT = 3;
/** A partly visible tile shows that the row scrolls. */
const SCROLLING_COLUMN_COUNT = 2.6;
const LARGE_TEXT_COLUMN_COUNT = 1.3;
const LIST_STYLE = { gap: SPACING.sm, paddingHorizontal: SPACING.lg };

/** The finds with a photo, then the others, each oldest first. */
function selectTileFinds(finds: readonly Find[]): Find[] {
  const sortedFinds = sortByTime(
    finds.filter((find) => !isTrash(find)),
    ({ createdAt }) => createdAt,
  );
  return [
    ...sortedFinds.filter(({ photoKeys }) => photoKeys.length > 0),
    ...sortedFinds.filter(({ photoKeys }) => photoKeys.length === 0),
  ];
}

export function SummaryFinds({ hunt }: { hunt: Hunt }): ReactElement {
  const router = useRouter();
  const formatters = useFormatters();
  const { width } = useSafeAreaFrame();
  const finds = useHuntRecords('find', hunt.id);
  const openFlagCount = useHuntRecords('flag', hunt.id).filter(isOpenFlag).length;
  const tileFinds = useMemo(() => selectTileFinds(finds), [finds]);
  const isLargeText = useIsLargeText();
  const regularColumnCount =
    tileFinds.length > COLUMN_COUNT ? SCROLLING_COLUMN_COUNT : COLUMN_COUNT;
  const columnCount = isLargeText ? LARGE_TEXT_COLUMN_COUNT : regularColumnCount;
  const tileWidth = (width - 2 * SPACING.lg - 2 * SPACING.sm) / columnCount;

  return (
    <View className="gap-3 pt-1">
      <SectionHeading title={formatHuntTotals(hunt, finds, openFlagCount, formatters)} />
      {tileFinds.length > 0 && (
        <>
          <View className="-mx-4">
            <FlatList
              horizontal
              data={tileFinds}
              initialNumToRender={COLUMN_COUNT}
              windowSize={3}
              showsHorizontalScrollIndicator={false}
              contentContainerStyle={LIST_STYLE}
              renderItem={({ item }) => (
                <View style={{ width: tileWidth }}>
                  <FindTile find={item} onPress={(findId) => router.push(`/find/${findId}`)} />
                </View>
              )}
            />
          </View>
          <CategoryTotals finds={finds} />
        </>
      )}
    </View>
  );
}
