import { getOutboxCounts } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWearState } from '../../hooks/useWearServices';
import { selectLastFindNumber } from '../../store/selectors';
import { Badge } from '../ui/Badge';

/** How many items wait for the phone or, when none do, the number of the last find. */
export function DeliveryBadge(): ReactElement | null {
  const { t } = useTranslation('wear');
  const { waitingCount } = useWearState(({ outbox }) => getOutboxCounts(outbox));
  const findNumber = useWearState(selectLastFindNumber);

  if (waitingCount > 0) {
    const label = t('hunt.waiting', { count: waitingCount });
    return (
      <Badge icon="cloud-offline" label={label} color="background" backgroundColor="warning" />
    );
  }
  if (findNumber === null) return null;

  const label = t('hunt.lastBag', { findNumber });
  return <Badge icon="pricetag" label={label} color="foreground" backgroundColor="selection" />;
}
