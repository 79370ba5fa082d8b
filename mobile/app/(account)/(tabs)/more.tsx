import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccountRow } from '../../../components/account/AccountRow';
import { PrivacyRow } from '../../../components/account/PrivacyRow';
import { ProBadge } from '../../../components/billing/ProBadge';
import { ProRow } from '../../../components/billing/ProRow';
import { RegionRow } from '../../../components/compliance/RegionRow';
import { ContributionsRow } from '../../../components/contributions/ContributionsRow';
import { ExportRow } from '../../../components/export/ExportRow';
import { FeedbackRow } from '../../../components/feedback/FeedbackRow';
import { GuidanceTile } from '../../../components/guidance/GuidanceTile';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { TabHeader } from '../../../components/layout/TabHeader';
import { AboutRow } from '../../../components/more/about/AboutRow';
import { BrandFooter } from '../../../components/more/BrandFooter';
import { SettingsSection } from '../../../components/more/SettingsSection';
import { UnitsRow } from '../../../components/more/UnitsRow';
import { OfflineAreasTile } from '../../../components/offline/OfflineAreasTile';
import { PortalRow } from '../../../components/overlays/PortalRow';
import { PermissionsTile } from '../../../components/permissions/PermissionsTile';
import { UnreadableRecordsNotice } from '../../../components/sync/UnreadableRecordsNotice';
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
      </SettingsSection>
      <SettingsSection title={t('account.sections.data')}>
        <AccountRow />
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
