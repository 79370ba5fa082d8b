import { useState, type ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { useModalFlow } from '../../../hooks/useModalFlow';
import { useAccount } from '../../../hooks/useServices';
import { isFind, sortEventsByTime } from '../../../utils/hunts/huntEvents';
import { FlagSheet } from '../../flags/FlagSheet';
import { FindSheet } from './FindSheet';
import { MarkerListSheet } from './MarkerListSheet';

interface MarkerSheetProps {
  /** The ids of the pressed finds and flags. While it is empty, no sheet is shown. */
  markerIds: readonly string[];
  /** For a list whose items are not at one spot. */
  listTitle?: string;
  /** Called once the sheet has left the screen. The caller then empties `markerIds`. */
  onClose: () => void;
}

/** The details of one find or flag, or a list when several markers overlap. */
export function MarkerSheet({ markerIds, ...props }: MarkerSheetProps): ReactElement | null {
  if (markerIds.length === 0) return null;
  return <OpenMarkerSheet key={markerIds.join()} markerIds={markerIds} {...props} />;
}

function OpenMarkerSheet({ markerIds, listTitle, onClose }: MarkerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { stores } = useAccount();
  // Read once, so that a sheet keeps its content while it closes after a deletion.
  const [events] = useState(() =>
    sortEventsByTime(
      markerIds.flatMap(
        (id) => stores.find.getState().getById(id) ?? stores.flag.getState().getById(id) ?? [],
      ),
    ),
  );
  const [selectedEvent, setSelectedEvent] = useState(events[0]);
  const flow = useModalFlow(events.length > 1 ? 'list' : 'details', onClose);

  if (selectedEvent && flow.getModalProps('details').isVisible) {
    if (isFind(selectedEvent)) return <FindSheet find={selectedEvent} onClose={onClose} />;
    return <FlagSheet flag={selectedEvent} onClose={onClose} />;
  }
  return (
    <MarkerListSheet
      {...flow.getModalProps('list')}
      title={listTitle ?? t('hunts.markers.listTitle', { markerCount: events.length })}
      events={events}
      onClose={() => flow.endFlow()}
      onSelect={(event) => {
        setSelectedEvent(event);
        flow.switchModal('details');
      }}
    />
  );
}
