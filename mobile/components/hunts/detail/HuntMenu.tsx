import type { Hunt } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHuntMenu } from '../../../hooks/hunts/useHuntMenu';
import { useReopenHunt } from '../../../hooks/hunts/useReopenHunt';
import { getHuntTitle } from '../../../utils/hunts/huntTitle';
import { ControlledTextField } from '../../form/ControlledTextField';
import { FormSheet } from '../../form/FormSheet';
import { SitePickerSheet } from '../../sites/SitePickerSheet';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { SettingsRow } from '../../ui/SettingsRow';
import { Sheet } from '../../ui/Sheet';

interface HuntMenuProps {
  hunt: Hunt;
  /** Called after the menu has closed. */
  onShare: () => void;
  onClose: () => void;
}

/** The hunt's options, and the sheet and dialogs that they lead to. It opens when it mounts. */
export function HuntMenu({ hunt, onShare, onClose }: HuntMenuProps): ReactElement {
  const { t } = useTranslation();
  const { flow, control, site, ...menu } = useHuntMenu(hunt, onClose);
  const { canReopen, reopenHunt } = useReopenHunt(hunt);

  return (
    <>
      <Sheet
        {...flow.getModalProps('menu')}
        title={getHuntTitle(hunt)}
        onClose={() => flow.endFlow()}
      >
        <View className="gap-2">
          {hunt.status === 'finished' && (
            <>
              <SettingsRow
                icon="stats-chart-outline"
                label={t('hunts.menu.summary')}
                onPress={menu.openSummary}
              />
              <SettingsRow
                icon="share-outline"
                label={t('permissions.sharing.summary.action')}
                onPress={() => flow.endFlow(onShare)}
              />
              {canReopen && (
                <SettingsRow
                  icon="play-outline"
                  label={t('hunts.reopening.action')}
                  onPress={() => flow.endFlow(() => void reopenHunt())}
                />
              )}
              <SettingsRow
                icon="cut-outline"
                label={t('hunts.trim.action')}
                onPress={menu.openTrim}
              />
            </>
          )}
          {menu.canEdit && (
            <SettingsRow
              icon="create-outline"
              label={t('hunts.menu.edit')}
              onPress={() => flow.switchModal('edit')}
            />
          )}
          {site && (
            <SettingsRow
              icon="map-outline"
              label={t('sites.hunt.openSite')}
              value={site.name}
              onPress={() => menu.openSite(site.id)}
            />
          )}
          {menu.canEdit && (
            <SettingsRow
              icon="swap-horizontal-outline"
              label={site ? t('sites.hunt.changeSite') : t('sites.picker.title')}
              onPress={() => flow.switchModal('site')}
            />
          )}
          <SettingsRow
            isDestructive
            icon="trash-outline"
            label={t('hunts.menu.delete')}
            onPress={() => flow.switchModal('delete')}
          />
        </View>
      </Sheet>
      <FormSheet
        {...flow.getModalProps('edit')}
        title={t('hunts.form.title')}
        isDirty={menu.isDirty}
        isSaving={menu.isSaving}
        onSave={menu.saveHunt}
        onClose={() => flow.endFlow()}
      >
        <ControlledTextField
          control={control}
          name="siteName"
          label={t('hunts.form.siteName')}
          hint={site ? t('sites.hunt.renameHint') : undefined}
          placeholder={t('common.optional')}
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <ControlledTextField
          control={control}
          name="detectorDescription"
          label={t('sites.hunt.detector')}
          placeholder={t('sites.hunt.detectorPlaceholder')}
          autoCorrect={false}
          enterKeyHint="done"
        />
        <ControlledTextField
          control={control}
          name="notes"
          label={t('hunts.form.notes')}
          placeholder={t('hunts.form.notesPlaceholder')}
          multiline
        />
      </FormSheet>
      <SitePickerSheet
        {...flow.getModalProps('site')}
        siteId={hunt.siteId}
        onSelect={menu.changeSite}
        onClose={() => flow.endFlow()}
      />
      <ConfirmDialog
        {...flow.getModalProps('delete')}
        isDestructive
        icon="trash-outline"
        title={t('hunts.deletion.title')}
        message={t('hunts.deletion.message', { count: menu.findCount })}
        confirmLabel={t('common.delete')}
        onConfirm={menu.confirmDeletion}
        onClose={() => flow.endFlow()}
      />
    </>
  );
}
