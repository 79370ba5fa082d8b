import type { Hunt } from '@furrow/core';
import { SPACING } from '@furrow/theme';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useRecords } from '../../../hooks/useRecords';
import { formatHuntTimes, getHuntTitle } from '../../../utils/hunts/huntTitle';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import type { ModalProps } from '../../ui/ModalFrame';
import { Sheet } from '../../ui/Sheet';

interface HuntPickerSheetProps extends Omit<ModalProps, 'title'> {
  huntId: string | null;
  /** The hunts that started nearest to this time come first. */
  atMs: number;
  onSelect: (huntId: string | null) => void;
}

export function HuntPickerSheet({
  huntId,
  atMs,
  onSelect,
  ...sheetProps
}: HuntPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const hunts = useRecords('hunt');
  const title = t('finds.form.origin.chooseHunt');
  const sortedHunts = useMemo(
    () =>
      hunts
        .map((hunt) => ({ hunt, offsetMs: Math.abs(Date.parse(hunt.startedAt) - atMs) }))
        .sort((first, second) => first.offsetMs - second.offsetMs)
        .map(({ hunt }) => hunt),
    [atMs, hunts],
  );

  function renderOption(hunt: Hunt | null): ReactElement {
    const id = hunt?.id ?? null;
    return (
      <ListRow
        role="radio"
        aria-checked={id === huntId}
        label={hunt ? getHuntTitle(hunt) : t('finds.form.origin.noHunt')}
        hint={hunt ? formatHuntTimes(hunt) : undefined}
        onPress={() => onSelect(id)}
      >
        {id === huntId && <Icon name="checkmark-circle" size={24} color="accent" />}
      </ListRow>
    );
  }

  return (
    <Sheet {...sheetProps} title={title} isScrollable={false}>
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={sortedHunts}
        indicatorStyle="white"
        contentContainerStyle={{ gap: SPACING.sm }}
        ListHeaderComponent={renderOption(null)}
        renderItem={({ item }) => renderOption(item)}
      />
    </Sheet>
  );
}
