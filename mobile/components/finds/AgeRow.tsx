import type { FindCategory } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAgeReading } from '../../hooks/compliance/useAgeReading';
import { formatNumber, joinCaption } from '../../utils/measureFormatters';
import { DetailRow } from '../ui/DetailRow';

export function AgeRow({
  estAge,
  category,
}: {
  estAge: string;
  category: FindCategory;
}): ReactElement {
  const { t } = useTranslation();
  const reading = useAgeReading(estAge);
  const isReadingRedundant = estAge.includes(`${reading?.maxAgeYears} y`);
  const readingText =
    reading &&
    !isReadingRedundant &&
    t(`finds.age.${reading.isRange ? 'range' : 'single'}`, {
      count: reading.maxAgeYears,
      years: formatNumber(reading.maxAgeYears),
    });

  return (
    <DetailRow
      icon="hourglass-outline"
      iconColor={category}
      label={t('finds.detail.estAge')}
      value={joinCaption([estAge, readingText])}
    />
  );
}
