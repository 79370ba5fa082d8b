import { getSpanDistanceMs } from '@furrow/core';
import { SPACING } from '@furrow/theme';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useRecords } from '../../../hooks/useRecords';
import type { UnassignedItem } from '../../../services/watch/watchReviewService';
import { formatHuntTimes, getHuntTitle } from '../../../utils/hunts/huntTitle';
import { Button } from '../../ui/Button';
import type { ModalProps } from '../../ui/ModalFrame';
import { SettingsRow } from '../../ui/SettingsRow';
import { Sheet } from '../../ui/Sheet';

interface HuntChoiceSheetProps extends Omit<ModalProps, 'title'> {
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
      title={t('watch.triage.review.chooseHunt')}
      subtitle={
        hunts.length > 0
          ? t('watch.triage.review.huntSheetHint')
          : t(`watch.triage.review.noHunts.${type}`)
      }
      footer={
        type === 'find' && (
          <Button
            label={t('watch.triage.review.keepWithoutHunt')}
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
