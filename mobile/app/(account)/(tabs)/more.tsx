import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccountRow } from '../../../components/account/AccountRow';
import { ProBadge } from '../../../components/billing/ProBadge';
import { ProRow } from '../../../components/billing/ProRow';
import { RegionRow } from '../../../components/compliance/RegionRow';
import { ContributionsRow } from '../../../components/contributions/ContributionsRow';
import { ExportRow } from '../../../components/export/ExportRow';
import { FeedbackRow } from '../../../components/feedback/FeedbackRow';
import { NextFindNumberRow } from '../../../components/finds/NextFindNumberRow';
import { GuidanceTile } from '../../../components/guidance/GuidanceTile';
import { Logo } from '../../../components/illustrations/Logo';
import { ImportRow } from '../../../components/import/ImportRow';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { TabHeader } from '../../../components/layout/TabHeader';
import { SettingsSection } from '../../../components/more/SettingsSection';
import { UnitsRow } from '../../../components/more/UnitsRow';
import { OfflineAreasTile } from '../../../components/offline/OfflineAreasTile';
import { PortalRow } from '../../../components/overlays/PortalRow';
import { PermissionsTile } from '../../../components/permissions/PermissionsTile';
import { UnreadableRecordsNotice } from '../../../components/sync/UnreadableRecordsNotice';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { Text } from '../../../components/ui/Text';
import { WatchTile } from '../../../components/watch/WatchTile';
import { useProAccess } from '../../../hooks/billing/useProAccess';

export default function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { hasPro } = useProAccess();
  return (
    <ScrollScreen
      header={
        <TabHeader title={t('navigation.tabs.more')} trailing={hasPro && <ProBadge hasIcon />} />
      }
    >
      <UnreadableRecordsNotice />
      <View className="flex-row flex-wrap gap-3">
        <PermissionsTile />
        <WatchTile />
        <GuidanceTile />
        <OfflineAreasTile />
      </View>
      <SettingsSection title={t('more.sections.preferences')}>
        <UnitsRow />
        <RegionRow />
        <NextFindNumberRow />
      </SettingsSection>
      <SettingsSection title={t('account.sections.data')}>
        <AccountRow />
        <ImportRow />
        <ExportRow />
        <ContributionsRow />
        <PrivacyRow />
      </SettingsSection>
      <SettingsSection title={t('billing.badge')}>
        <ProRow />
        <PortalRow />
      </SettingsSection>
      <SettingsSection title={t('more.sections.app')}>
        <FeedbackRow />
        <AboutRow />
      </SettingsSection>
      <BrandFooter />
    </ScrollScreen>
  );
}

function BrandFooter(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="mt-auto items-center gap-1 pt-6">
      <Logo size={40} />
      <Text variant="bodyBold">{t('common.appName')}</Text>
      <Text variant="caption" className="max-w-60 text-center">
        {t('more.privacyPromise')}
      </Text>
    </View>
  );
}

function AboutRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <SettingsRow
      icon="information-circle-outline"
      label={t('more.about.title')}
      onPress={() => router.navigate('/about')}
    />
  );
}

function PrivacyRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <SettingsRow
      icon="lock-closed-outline"
      label={t('account.privacy.title')}
      onPress={() => router.navigate('/privacy')}
    />
  );
}
