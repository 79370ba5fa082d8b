import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveValue, useLocationState } from '../../../hooks/hunts/live/useLiveState';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAccount } from '../../../hooks/useServices';
import { getGpsSignal } from '../../../services/location/gpsSignal';
import { StatusLabel } from '../../ui/StatusLabel';

const SIGNAL_COLORS = {
  good: 'success',
  poor: 'warning',
  weak: 'warning',
  jumping: 'warning',
  searching: 'secondary',
  unavailable: 'warning',
} as const;

export function GpsStatus(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { formatAccuracy } = useFormatters();
  const signal = useLiveValue(() => getGpsSignal(account));
  const accuracy = useLocationState(({ latestFix, reportedAccuracyM }) => {
    const accuracyM = signal === 'weak' ? reportedAccuracyM : latestFix?.accuracyM;
    return accuracyM ? formatAccuracy(accuracyM) : '';
  });

  return (
    <StatusLabel
      icon="locate-outline"
      color={SIGNAL_COLORS[signal]}
      label={t(`hunts.live.gps.${signal}`, { accuracy })}
    />
  );
}
