import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { HuntEvent } from '../../../utils/hunts/huntEvents';
import { EventRow } from '../../hunts/EventRow';
import type { ModalProps } from '../../ui/ModalFrame';
import { Sheet } from '../../ui/Sheet';

interface MarkerListSheetProps extends Omit<ModalProps, 'title' | 'children'> {
  events: readonly HuntEvent[];
  onSelect: (event: HuntEvent) => void;
}

export function MarkerListSheet({
  events,
  onSelect,
  ...sheetProps
}: MarkerListSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      title={t('hunts.markers.listTitle', { markerCount: events.length })}
      isScrollable={false}
    >
      <FlatList
        data={events}
        renderItem={({ item }) => <EventRow event={item} onPress={() => onSelect(item)} />}
        alwaysBounceVertical={false}
        className="grow-0"
        contentContainerClassName="gap-2"
      />
    </Sheet>
  );
}
