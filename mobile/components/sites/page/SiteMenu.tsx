import type { Site } from '@furrow/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSiteActions } from '../../../hooks/sites/useSiteActions';
import { useRecentSites } from '../../../hooks/sites/useSites';
import { useGoBack } from '../../../hooks/useGoBack';
import { useModalFlow } from '../../../hooks/useModalFlow';
import { FindRecordsRow } from '../../pdf/FindRecordsRow';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { SettingsRow } from '../../ui/SettingsRow';
import { Sheet } from '../../ui/Sheet';
import { SiteFormSheet } from '../SiteFormSheet';

type SiteModal = 'menu' | 'edit' | 'mergeTarget' | 'merge' | 'delete';

interface SiteMenuProps {
  site: Site;
  /** `onDraw` and `onChoosePermission` are called after the menu has closed. */
  onDraw: () => void;
  onChoosePermission: () => void;
  onClose: () => void;
}

/** The site's options, and the sheets and dialogs that they lead to. It opens when it mounts. */
export function SiteMenu({
  site,
  onDraw,
  onChoosePermission,
  onClose,
}: SiteMenuProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const flow = useModalFlow<SiteModal>('menu', onClose);
  const { mergeSite, deleteSite } = useSiteActions(site);
  const otherSites = useRecentSites().filter(({ id }) => id !== site.id);
  const [target, setTarget] = useState(site);
  const closeModal = (): void => flow.endFlow();

  function selectTarget(selectedSite: Site): void {
    setTarget(selectedSite);
    flow.switchModal('merge');
  }

  function leaveAndDeleteSite(): void {
    goBack();
    deleteSite();
  }

  return (
    <>
      <Sheet {...flow.getModalProps('menu')} title={site.name} onClose={closeModal}>
        <View className="gap-2">
          <SettingsRow
            icon="create-outline"
            label={t('sites.menu.edit')}
            onPress={() => flow.switchModal('edit')}
          />
          <SettingsRow
            icon="shapes-outline"
            label={t(site.boundary ? 'sites.menu.editBoundary' : 'sites.menu.drawBoundary')}
            onPress={() => flow.endFlow(onDraw)}
          />
          <SettingsRow
            icon="document-text-outline"
            label={t('sites.menu.permission')}
            onPress={() => flow.endFlow(onChoosePermission)}
          />
          <SettingsRow
            icon="share-outline"
            label={t('pdf.report.title')}
            onPress={() => flow.endFlow(() => router.push(`/pdf/report?siteId=${site.id}`))}
          />
          <FindRecordsRow siteId={site.id} closeSheet={flow.endFlow} />
          {otherSites.length > 0 && (
            <SettingsRow
              icon="git-merge-outline"
              label={t('sites.menu.merge')}
              onPress={() => flow.switchModal('mergeTarget')}
            />
          )}
          <SettingsRow
            isDestructive
            icon="trash-outline"
            label={t('sites.menu.delete')}
            onPress={() => flow.switchModal('delete')}
          />
        </View>
      </Sheet>
      <SiteFormSheet
        {...flow.getModalProps('edit')}
        site={site}
        onSaved={closeModal}
        onClose={closeModal}
      />
      <Sheet
        {...flow.getModalProps('mergeTarget')}
        title={t('sites.merge.title', { name: site.name })}
        onClose={closeModal}
      >
        <View className="gap-2">
          {otherSites.map((otherSite) => (
            <SettingsRow
              key={otherSite.id}
              label={otherSite.name}
              onPress={() => selectTarget(otherSite)}
            />
          ))}
        </View>
      </Sheet>
      <ConfirmDialog
        {...flow.getModalProps('merge')}
        icon="git-merge-outline"
        title={t('sites.merge.confirmTitle', { name: target.name })}
        message={t('sites.merge.confirmMessage', { source: site.name, target: target.name })}
        confirmLabel={t('sites.merge.confirm')}
        onConfirm={() => flow.endFlow(() => mergeSite(target))}
        onClose={closeModal}
      />
      <ConfirmDialog
        {...flow.getModalProps('delete')}
        isDestructive
        icon="trash-outline"
        title={t('sites.deletion.title')}
        message={t('sites.deletion.message')}
        confirmLabel={t('common.delete')}
        onConfirm={() => flow.endFlow(leaveAndDeleteSite)}
        onClose={closeModal}
      />
    </>
  );
}
