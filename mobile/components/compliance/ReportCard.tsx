import type { ComplianceRegion, Find } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAgeReading } from '../../hooks/compliance/useAgeReading';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAccount, useAdapters } from '../../hooks/useServices';
import type { FindReport } from '../../services/compliance/complianceResult';
import {
  describeTreasure,
  formatDeadline,
  formatReportTitle,
} from '../../utils/compliance/reportTexts';
import { playHaptic } from '../../utils/haptics';
import { Button } from '../ui/Button';
import { GlowCard } from '../ui/GlowCard';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';

interface ReportCardProps {
  find: Find;
  report: FindReport;
  region: ComplianceRegion;
  onShowRules: () => void;
}

/** Says why and by when `find` has to be reported. */
export function ReportCard({ find, report, region, onShowRules }: ReportCardProps): ReactElement {
  const { t } = useTranslation();
  const { findService } = useAccount();
  const nowMs = useAdapters().clock.getNowMs();
  const ageReading = useAgeReading(find.estAge ?? '');
  const [markReported, isSaving] = useAsyncAction('markReported', async () => {
    await findService.updateFind(find.id, { reportStatus: 'reported' });
    playHaptic('success');
  });

  const { treasureReason, period, deadlineMs } = report;
  const isOverdue = deadlineMs !== null && deadlineMs < nowMs;
  const tone = isOverdue ? 'error' : 'warning';
  const sentences = [
    treasureReason
      ? describeTreasure(find, treasureReason)
      : t('compliance.report.mayBeReportable'),
    period &&
      t(`compliance.report.periods.${period.unit}`, {
        count: period.count,
        regionName: region.name,
      }),
    isOverdue && t('compliance.report.wasDue', { deadline: formatDeadline(find, report) }),
    !ageReading && !find.reportStatus && t('compliance.reportable.ageUnknown'),
  ];

  return (
    <GlowCard tone={tone} className="gap-2">
      <StatusPill
        tone={tone}
        label={t(
          treasureReason ? 'compliance.treasure.title' : 'compliance.report.statuses.to_report',
        )}
      />
      <Text role="heading" variant="heading">
        {formatReportTitle(find, report, nowMs)}
      </Text>
      <Text variant="footnote" color="foreground">
        {sentences.filter(Boolean).join(' ')}
      </Text>
      <View className="mt-1 flex-row flex-wrap gap-2">
        <Button
          size="compact"
          label={t('compliance.report.markReported')}
          isLoading={isSaving}
          onPress={markReported}
          className="grow-[2]"
        />
        <Button
          size="compact"
          variant="secondary"
          label={t('compliance.report.howTo')}
          onPress={onShowRules}
          className="grow bg-background/60"
        />
      </View>
    </GlowCard>
  );
}
