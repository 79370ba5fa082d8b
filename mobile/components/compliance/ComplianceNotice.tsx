import { hasSeveralOldCoins, type ComplianceRegion, type Find } from '@furrow/core';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useComplianceInputs } from '../../hooks/compliance/useComplianceInputs';
import { useAdapters } from '../../hooks/useServices';
import {
  checkTreasure,
  getComplianceResult,
  getFindReport,
} from '../../services/compliance/complianceResult';
import { getCurrentYear } from '../../services/compliance/currentYear';
import { Notice } from '../ui/Notice';
import { SettingsRow } from '../ui/SettingsRow';
import { ReportCard } from './ReportCard';
import { ReportStatusRow } from './ReportStatusRow';
import { ResultRow } from './ResultRow';
import { RulesSheet } from './RulesSheet';
import { UncheckedNotice } from './UncheckedNotice';

/** Shows the result of checking `find`, or the reason why it has not been checked. */
export function ComplianceNotice({ find }: { find: Find }): ReactElement {
  const inputs = useComplianceInputs();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const result = getComplianceResult(find, inputs);
  const hoardRow = <HoardRow group={[find, ...inputs.getCompanions(find)]} />;

  if (result.status === 'none') {
    return (
      <>
        <UncheckedNotice findId={find.id} reason={result.reason} />
        {hoardRow}
      </>
    );
  }

  const report = getFindReport(find, inputs);
  const onShowRules = (): void => setIsSheetOpen(true);
  return (
    <>
      {!report && (
        <ResultRow
          find={find}
          result={result}
          treasureReason={checkTreasure(find, inputs)}
          onShowRules={onShowRules}
        />
      )}
      {report?.status === 'to_report' && (
        <ReportCard find={find} report={report} region={result.region} onShowRules={onShowRules} />
      )}
      <ReportStatusRow find={find} />
      <DepthLimitNotice find={find} region={result.region} />
      {hoardRow}
      {isSheetOpen && (
        <RulesSheet
          find={find}
          result={result}
          isReportRequired={getFindReport({ ...find, reportStatus: null }, inputs) !== null}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function HoardRow({ group }: { group: readonly Find[] }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { clock } = useAdapters();
  if (!hasSeveralOldCoins(group, getCurrentYear(clock))) return null;

  return (
    <SettingsRow
      icon="hand-left-outline"
      label={t('compliance.hoard.title')}
      hint={t('compliance.hoard.hint')}
      onPress={() => router.navigate('/guidance/hoards')}
    />
  );
}

function DepthLimitNotice({
  find: { depthCm },
  region: { maxDepthCm, name: regionName },
}: {
  find: Find;
  region: ComplianceRegion;
}): ReactElement | null {
  const { t } = useTranslation();
  if (maxDepthCm === null || (depthCm ?? 0) <= maxDepthCm) return null;
  return <Notice message={t('compliance.tooDeep', { maxDepthCm, regionName })} />;
}
