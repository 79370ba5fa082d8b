import type { Diagnostics, ErrorSummary } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../hooks/useServices';
import { joinCaption } from '../../utils/measureFormatters';
import { formatLocalTime } from '../../utils/timeFormatters';
import { SettingsSection } from '../more/SettingsSection';
import { ValueTable } from '../ui/ValueTable';

const DEVICE_FIELDS = ['appVersion', 'deviceModel', 'systemVersion'] as const;

export function DiagnosticsPreview({ diagnostics }: { diagnostics: Diagnostics }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAdapters();

  function formatError({ loggedAt, operation, errorType, httpStatus }: ErrorSummary): string {
    const time = formatLocalTime(loggedAt, clock.getUtcOffsetMinutes(Date.parse(loggedAt)), 'time');
    return joinCaption([time, operation, errorType, httpStatus?.toString()]);
  }

  const deviceRows = DEVICE_FIELDS.map((name) => ({
    label: t(`feedback.diagnostics.${name}`),
    value: diagnostics[name],
  }));
  const errorRow = {
    label: t('feedback.diagnostics.recentErrors'),
    value:
      diagnostics.recentErrors.map(formatError).join('\n') || t('feedback.diagnostics.noErrors'),
  };

  return (
    <SettingsSection title={t('feedback.diagnostics.title')}>
      <ValueTable rows={[...deviceRows, errorRow]} />
    </SettingsSection>
  );
}
