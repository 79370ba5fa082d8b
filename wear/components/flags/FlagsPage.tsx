import { getDisplayMeasure, UNIT_SYMBOLS } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWearState } from '../../hooks/useWearServices';
import { FaceMessage } from '../faces/FaceMessage';
import { ArrivalFace } from './ArrivalFace';
import { ArrowFace } from './ArrowFace';

export function FlagsPage(): ReactElement {
  const { t } = useTranslation('wear');
  const guidance = useWearState((state) => state.guidance);
  const unitSystem = useWearState(({ outbox }) => outbox.huntState?.unitSystem ?? 'metric');

  function formatDistance(distanceM: number): string {
    const { value, unit } = getDisplayMeasure('distance', distanceM, unitSystem);
    return `${value} ${UNIT_SYMBOLS[unit]}`;
  }

  if (!guidance) {
    return (
      <FaceMessage icon="flag" tone="flag" title={t('flags.empty')} hint={t('flags.emptyHint')} />
    );
  }

  const { flag, arrivalRadiusM, distanceM } = guidance;
  if (arrivalRadiusM !== null) {
    return (
      <ArrivalFace key={flag.id} guidance={guidance} radiusText={formatDistance(arrivalRadiusM)} />
    );
  }
  return (
    <ArrowFace
      guidance={guidance}
      distanceText={distanceM === null ? null : formatDistance(distanceM)}
    />
  );
}
