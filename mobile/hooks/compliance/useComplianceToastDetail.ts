import type { Find } from '@furrow/core';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ToastDetail } from '../../store/toastStore';
import { useAccount } from '../useServices';

/** Returns a function that describes a saved find's check, if the user has to know about it. */
export function useComplianceToastDetail(): (find: Find) => ToastDetail | undefined {
  const { t } = useTranslation();
  const router = useRouter();
  const { complianceService } = useAccount();

  return (find) => {
    const result = complianceService.checkFind(find);
    const openFind = (): void => router.navigate(`/find/${find.id}`);

    if (result.status === 'not_reportable') return undefined;
    if (result.status === 'possibly_reportable') {
      return {
        title: t('compliance.reportable.title'),
        message: result.rule.message,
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
