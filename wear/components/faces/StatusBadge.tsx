import { getOutboxCounts } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWearState } from '../../hooks/useWearServices';
import { selectCanLog, selectLastFindNumber } from '../../store/selectors';
import { Badge } from '../ui/Badge';

/** The first that applies: waiting items, how to allow location, the last find's number. */
export function StatusBadge(): ReactElement | null {
  const { t } = useTranslation('wear');
  const { waitingCount } = useWearState(({ outbox }) => getOutboxCounts(outbox));
  const findNumber = useWearState(selectLastFindNumber);
  const isLocationDenied = useWearState(
    (state) => selectCanLog(state) && state.gpsStatus === 'denied',
  );

  if (waitingCount > 0) {
    const label = t('hunt.waiting', { count: waitingCount });
    return (
      <Badge icon="cloud-offline" label={label} color="background" backgroundColor="warning" />
    );
  }
  if (isLocationDenied) {
    const label = t('gps.deniedHint');
    return <Badge icon="locate" label={label} color="foreground" backgroundColor="selection" />;
  }
  if (findNumber === null) return null;

  const label = t('hunt.lastBag', { findNumber });
  return <Badge icon="pricetag" label={label} color="foreground" backgroundColor="selection" />;
}
