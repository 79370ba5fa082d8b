import type { Find } from '@furrow/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useModalFlow } from '../../hooks/useModalFlow';
import { useAccount } from '../../hooks/useServices';
import type { CheckedResult } from '../../services/compliance/complianceResult';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { SourceLink } from './SourceLink';

interface RulesSheetProps {
  find: Find;
  result: CheckedResult;
  /** The find is tracked whatever its `reportStatus`. */
  isReportRequired: boolean;
  onClose: () => void;
}

/** Open while it is mounted. */
export function RulesSheet({
  find,
  result,
  isReportRequired,
  onClose,
}: RulesSheetProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { findService } = useAccount();
  const { getModalProps, endFlow } = useModalFlow('rules', onClose);
  const isTracked = isReportRequired || find.reportStatus !== null;
  const canToggle = !isReportRequired && (find.reportStatus ?? 'to_report') === 'to_report';
  const [toggleTracking] = useAsyncAction('toggleTracking', () =>
    findService.updateFind(find.id, { reportStatus: isTracked ? null : 'to_report' }),
  );
  const regionName = result.region.name;
  const rule = result.status === 'possibly_reportable' ? result.rule : null;

  return (
    <Sheet
      {...getModalProps('rules')}
      title={t(isTracked ? 'compliance.report.howToTitle' : 'compliance.title')}
      subtitle={regionName}
      onClose={() => endFlow()}
      footer={
        <>
          {canToggle && (
            <Button
              variant="secondary"
              label={t(isTracked ? 'compliance.rules.untrack' : 'compliance.rules.track')}
              onPress={() => endFlow(toggleTracking)}
            />
          )}
          <Button
            variant="text"
            size="compact"
            label={t('compliance.rules.changeRegion')}
            onPress={() => endFlow(() => router.navigate(`/region?findId=${find.id}`))}
          />
        </>
      }
    >
      <Text>{rule?.message ?? t('compliance.noMatch.message')}</Text>
      {rule && (
        <SourceLink
          label={t('compliance.reportable.source', { regionName, sourceName: rule.sourceName })}
          url={rule.sourceUrl}
        />
      )}
    </Sheet>
  );
}
