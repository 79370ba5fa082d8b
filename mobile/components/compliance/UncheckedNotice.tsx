import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useProAccess } from '../../hooks/billing/useProAccess';
import { useAccount } from '../../hooks/useServices';
import type { SkipReason } from '../../services/compliance/complianceResult';
import { ProBadge } from '../billing/ProBadge';
import { Notice } from '../ui/Notice';
import { SettingsRow } from '../ui/SettingsRow';

interface UncheckedNoticeProps {
  findId: string;
  reason: SkipReason;
}

export function UncheckedNotice({ findId, reason }: UncheckedNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { refreshRules, store } = useAccount().complianceService;
  const { isLoading } = useStore(store);
  const { openPaywall } = useProAccess();

  switch (reason) {
    case 'exempt':
      return null;
    case 'locked':
      return (
        <SettingsRow
          icon="shield-checkmark-outline"
          label={t('compliance.locked.title')}
          hint={t('compliance.locked.hint')}
          trailing={<ProBadge />}
          onPress={openPaywall}
        />
      );
    case 'rulesMissing':
      return (
        <Notice
          tone="info"
          icon="cloud-offline-outline"
          title={t('compliance.rulesMissing.title')}
          message={t('compliance.rulesMissing.message')}
          action={{ label: t('common.tryAgain'), onPress: refreshRules, isLoading }}
        />
      );
    case 'regionRequired':
    case 'regionUnsupported':
      return (
        <Notice
          tone="info"
          icon="globe-outline"
          title={t(`compliance.${reason}.title`)}
          message={t(`compliance.${reason}.message`)}
          action={{
            label: t(`compliance.${reason}.action`),
            onPress: () => router.navigate(`/region?findId=${findId}`),
          }}
        />
      );
  }
}
