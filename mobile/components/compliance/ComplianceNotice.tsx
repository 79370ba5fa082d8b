import type { Find } from '@furrow/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useProAccess } from '../../hooks/billing/useProAccess';
import { useComplianceResult } from '../../hooks/compliance/useComplianceResult';
import { useAccount } from '../../hooks/useServices';
import { ProBadge } from '../billing/ProBadge';
import { Notice } from '../ui/Notice';
import { SettingsRow } from '../ui/SettingsRow';
import { Text } from '../ui/Text';
import { SourceLink } from './SourceLink';

/** Shows the `ComplianceResult` of `find`, or the `reason` why it has not been checked. */
export function ComplianceNotice({ find }: { find: Find }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { refreshRules, store } = useAccount().complianceService;
  const { isLoading } = useStore(store);
  const { openPaywall } = useProAccess();
  const result = useComplianceResult(find);

  if (result.status === 'possibly_reportable') {
    const { rule, regionName, isAgeUnknown } = result;
    const hasAgeThreshold = rule.minAgeYears !== null || rule.cutoffYear !== null;
    return (
      <Notice title={t('compliance.reportable.title')} message={rule.message}>
        {isAgeUnknown && hasAgeThreshold && (
          <Text variant="footnote">{t('compliance.reportable.ageUnknown')}</Text>
        )}
        <SourceLink
          label={t('compliance.reportable.source', { regionName, sourceName: rule.sourceName })}
          url={rule.sourceUrl}
          className="-mb-2.5"
        />
      </Notice>
    );
  }

  if (result.status === 'not_reportable') {
    return (
      <Notice
        tone="neutral"
        title={t('compliance.noMatch.title')}
        message={t('compliance.noMatch.message', { regionName: result.regionName })}
      />
    );
  }

  switch (result.reason) {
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
          title={t(`compliance.${result.reason}.title`)}
          message={t(`compliance.${result.reason}.message`)}
          action={{
            label: t(`compliance.${result.reason}.action`),
            onPress: () => router.navigate(`/region?findId=${find.id}`),
          }}
        />
      );
  }
}
