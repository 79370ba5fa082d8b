import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AboutRow } from '../../../components/about/AboutRow';
import { AccountRow } from '../../../components/account/AccountRow';
import { RegionRow } from '../../../components/compliance/RegionRow';
import { ExportRow } from '../../../components/export/ExportRow';
import { FeedbackRow } from '../../../components/feedback/FeedbackRow';
import { GuidanceTile } from '../../../components/guidance/GuidanceTile';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { TabHeader } from '../../../components/layout/TabHeader';
import { BrandFooter } from '../../../components/more/BrandFooter';
import { SettingsSection } from '../../../components/more/SettingsSection';
import { UnitsRow } from '../../../components/more/UnitsRow';
import { UnreadableRecordsNotice } from '../../../components/more/UnreadableRecordsNotice';
import { OfflineAreasTile } from '../../../components/offline/OfflineAreasTile';
import { PermissionsTile } from '../../../components/permissions/PermissionsTile';
import { PortalRow } from '../../../components/portal/PortalRow';
import { ContributionsRow } from '../../../components/privacy/ContributionsRow';
import { PrivacyRow } from '../../../components/privacy/PrivacyRow';
import { ProBadge } from '../../../components/pro/ProBadge';
import { ProRow } from '../../../components/pro/ProRow';
import { WatchTile } from '../../../components/watch/WatchTile';
import { useProAccess } from '../../../hooks/pro/useProAccess';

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
      <SettingsSection title={t('pro.badge')}>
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
