import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAgeReading } from '../../../hooks/compliance/useAgeReading';
import { formatNumber } from '../../../utils/measureFormatters';
import { Text } from '../../ui/Text';

/** Shows how the estimated age in `text` is read. */
export function AgeHint({ text }: { text: string }): ReactElement | null {
  const { t } = useTranslation();
  const reading = useAgeReading(text);
  if (text.trim() === '') return null;

  return (
    <Text variant="caption" className="-mt-1.5">
      {reading
        ? t(`finds.form.age.${reading.isRange ? 'range' : 'single'}`, {
            count: reading.maxAgeYears,
            years: formatNumber(reading.maxAgeYears),
          })
        : t('finds.form.age.unknown')}
    </Text>
  );
}
