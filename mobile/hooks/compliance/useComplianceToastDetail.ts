import type { Find } from '@furrow/core';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ToastDetail } from '../../store/toastStore';
import { describePossibleReport, formatReportTitle } from '../../utils/compliance/reportTexts';
import { useAccount, useAdapters } from '../useServices';

/** Returns a function that describes a saved find's check, if the user has to know about it. */
export function useComplianceToastDetail(): (find: Find) => ToastDetail | undefined {
  const { t } = useTranslation();
  const router = useRouter();
  const { clock } = useAdapters();
  const { complianceService } = useAccount();

  return (find) => {
    const result = complianceService.checkFind(find);
    const report = complianceService.getReport(find);
    const openFind = (): void => router.navigate(`/find/${find.id}`);

    if (report) {
      if (report.status !== 'to_report') return undefined;
      return {
        title: t(
          report.treasureReason ? 'compliance.treasure.title' : 'compliance.reportable.title',
        ),
        message: formatReportTitle(find, report, clock.getNowMs()),
        onPress: openFind,
      };
    }
    if (result.status === 'not_reportable') return undefined;
    if (result.status === 'possibly_reportable') {
      return {
        title: t('compliance.reportable.title'),
        message: describePossibleReport(find, result.region),
        onPress: openFind,
      };
    }
    if (result.reason === 'regionRequired') {
      return {
        title: t('compliance.regionRequired.title'),
        message: t('compliance.regionRequired.message'),
        onPress: () => router.navigate(`/region?findId=${find.id}`),
      };
    }
    if (result.reason === 'rulesMissing') {
      return {
        title: t('compliance.rulesMissing.title'),
        message: t('compliance.rulesMissing.message'),
        onPress: openFind,
      };
    }
    return undefined;
  };
}
