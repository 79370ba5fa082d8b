import { getSpanDistanceMs } from '@furrow/core';
import { SPACING } from '@furrow/theme';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useRecords } from '../../../hooks/useRecords';
import type { WatchRecord } from '../../../services/watch/watchItems';
import { formatHuntTimes, getHuntTitle } from '../../../utils/hunts/huntTitle';
import { Button } from '../../ui/Button';
import type { ModalProps } from '../../ui/ModalFrame';
import { SettingsRow } from '../../ui/SettingsRow';
import { Sheet } from '../../ui/Sheet';

interface HuntChoiceSheetProps extends Omit<ModalProps, 'title'> {
  item: WatchRecord;
  onChoose: (huntId: string) => void;
  /** Offered for a find, which stays without a hunt once its details are saved. */
  onAddDetails: () => void;
}

export function HuntChoiceSheet({
  item: { type, createdAt },
  onChoose,
  onAddDetails,
  ...sheetProps
}: HuntChoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const hunts = useRecords('hunt');
  const atMs = Date.parse(createdAt);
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
      title={t('watch.triage.unplaced.chooseHunt')}
      subtitle={
        hunts.length > 0
          ? t('watch.triage.unplaced.huntSheetHint')
          : t(`watch.triage.unplaced.noHunts.${type}`)
      }
      footer={
        type === 'find' && (
          <Button
            label={t('watch.triage.unplaced.addDetails')}
            variant="secondary"
            onPress={onAddDetails}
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
