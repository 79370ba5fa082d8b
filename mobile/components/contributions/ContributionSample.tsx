import { contributionSchema } from '@furrow/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useAccount, useAdapters } from '../../hooks/useServices';
import { buildSampleContribution } from '../../services/contributions/sampleContribution';
import { SettingsSection } from '../more/SettingsSection';
import { Text } from '../ui/Text';
import { ValueTable } from '../ui/ValueTable';

/** Approximately 0.01 degrees of latitude. */
const CELL_SIZE_M = 1000;

/** The rows come from the request's schema, so the sample cannot omit a field. */
export function ContributionSample(): ReactElement {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const { stores } = useAccount();
  const [{ contribution, source }] = useState(() =>
    buildSampleContribution(device.createUuid(), stores),
  );
  const distance = useFormatters().formatDistance(CELL_SIZE_M).text;
  const rows = contributionSchema.keyof().options.map((name) => ({
    label: t(`contributions.sample.fields.${name}`),
    value: String(contribution[name]),
  }));

  return (
    <SettingsSection title={t('contributions.sample.title')}>
      <ValueTable rows={rows} />
      <Text variant="caption">
        {t(`contributions.sample.sources.${source}`)}{' '}
        {t('contributions.sample.footer', { distance })}
      </Text>
    </SettingsSection>
  );
}
