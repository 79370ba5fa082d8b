import type { SiteSummary } from '@furrow/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { buildLandownerReport } from '../../utils/pdf/landownerReport';
import { getPresetPeriods, type ReportPeriod } from '../../utils/pdf/reportPeriod';
import { MessageScreen } from '../layout/MessageScreen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { FilterChips } from '../ui/FilterChips';
import { PdfPreview } from './PdfPreview';
import { PeriodSheet } from './PeriodSheet';

const CHIP_VALUES = ['all', 'year', 'latest', 'custom'] as const;

export function LandownerReport({ summary }: { summary: SiteSummary }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [selection, setSelection] = useState<'all' | 'year' | 'latest' | ReportPeriod>('all');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const presetPeriods = useMemo(() => getPresetPeriods(summary), [summary]);
  const isPreset = typeof selection === 'string';
  const period = isPreset ? presetPeriods?.[selection] : selection;
  const document = useMemo(
    () => period && buildLandownerReport(summary, period, formatters),
    [formatters, period, summary],
  );
  const title = t('pdf.report.title');

  if (!period || !document) {
    return (
      <MessageScreen
        header={<ScreenHeader title={title} />}
        illustration="noHunts"
        title={t('pdf.report.emptyTitle')}
        message={t('pdf.report.emptyMessage')}
      />
    );
  }
  return (
    <>
      <PdfPreview title={title} document={document} privacyNote={t('pdf.report.privacy')}>
        <FilterChips
          accessibilityLabel={t('pdf.report.period')}
          options={CHIP_VALUES.map((value) => ({ value, label: t(`pdf.report.presets.${value}`) }))}
          value={isPreset ? selection : 'custom'}
          onChange={(value) => (value === 'custom' ? setIsSheetOpen(true) : setSelection(value))}
        />
      </PdfPreview>
      {isSheetOpen && (
        <PeriodSheet
          initialPeriod={period}
          onConfirm={setSelection}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
