import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { HuntEvent } from '../../../utils/hunts/huntEvents';
import { EventRow } from '../../hunts/EventRow';
import type { ModalProps } from '../../ui/ModalFrame';
import { Sheet } from '../../ui/Sheet';

interface MarkerListSheetProps extends Omit<ModalProps, 'children'> {
  events: readonly HuntEvent[];
  onSelect: (event: HuntEvent) => void;
}

export function MarkerListSheet({
  events,
  onSelect,
  ...sheetProps
}: MarkerListSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} isScrollable={false}>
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
