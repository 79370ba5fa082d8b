import { getSpanDistanceMs } from '@furrow/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useRecords } from '../../hooks/useRecords';
import { formatHuntTimes, getHuntTitle } from '../../services/history/huntTitle';
import type { UnassignedItem } from '../../services/watch/watchReviewService';
import { Button } from '../ui/Button';
import type { OverlayProps } from '../ui/Overlay';
import { SettingsRow } from '../ui/SettingsRow';
import { Sheet } from '../ui/Sheet';

interface HuntChoiceSheetProps extends Omit<OverlayProps, 'title'> {
  item: UnassignedItem;
  /** `huntId` is null for a find that is kept without a hunt. */
  onChoose: (huntId: string | null) => void;
}

export function HuntChoiceSheet({
  item: { type, atMs },
  onChoose,
  ...sheetProps
}: HuntChoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const hunts = useRecords('hunt');
  const sortedHunts = useMemo(
    () =>
      [...hunts].sort(
        (first, second) => getSpanDistanceMs(first, atMs) - getSpanDistanceMs(second, atMs),
      ),
    [atMs, hunts],
  );

  return (
    <Sheet
      {...sheetProps}
      isScrollable={false}
      title={t('watchReview.review.chooseHunt')}
      subtitle={
        hunts.length > 0
          ? t('watchReview.review.huntSheetHint')
          : t(`watchReview.review.noHunts.${type}`)
      }
      footer={
        type === 'find' && (
          <Button
            label={t('watchReview.review.keepWithoutHunt')}
            variant="secondary"
            onPress={() => onChoose(null)}
          />
        )
      }
    >
      <FlatList
        data={sortedHunts}
        indicatorStyle="white"
        contentContainerStyle={{ gap: SPACING.sm }}
        renderItem={({ item: hunt }) => (
          <SettingsRow
            label={getHuntTitle(hunt)}
            hint={formatHuntTimes(hunt)}
            onPress={() => onChoose(hunt.id)}
          />
        )}
      />
    </Sheet>
  );
}
