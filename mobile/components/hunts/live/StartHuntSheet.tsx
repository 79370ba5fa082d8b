import { RECORD_LIMITS, type PermissionWarning } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStartHuntForm } from '../../../hooks/sites/useStartHuntForm';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { playHaptic } from '../../../utils/haptics';
import { TextField } from '../../form/TextField';
import { HuntPermissionField } from '../../permissions/HuntPermissionField';
import { RecentSites } from '../../sites/RecentSites';
import { Button } from '../../ui/Button';
import type { ModalProps } from '../../ui/ModalFrame';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';

export function StartHuntSheet({
  isVisible,
  onClose,
}: Pick<ModalProps, 'isVisible' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const form = useStartHuntForm(isVisible);
  const { siteName, site, huntPermission, changeValues } = form;
  const { linkedPermission, warning } = huntPermission;
  const [startHunt, isStarting] = useAsyncAction(
    'startHunt',
    async () => {
      // The button takes presses during the closing animation, when `isVisible` is false.
      if (!isVisible) return;
      await form.startHunt();
      playHaptic('success');
      onClose();
    },
    t('hunts.live.start.failed'),
  );

  function describeSiteName(): string | undefined {
    if (form.isAtSite) return t('sites.hunt.here');
    if (siteName.trim() === '') return t('common.optional');
    return site ? undefined : t('sites.hunt.newSite');
  }

  return (
    <Sheet
      title={t('hunts.live.start.title')}
      subtitle={t('hunts.live.start.subtitle')}
      isVisible={isVisible}
      onClose={onClose}
      onClosed={form.handleClosed}
      footer={
        <Button label={t('hunts.live.start.confirm')} isLoading={isStarting} onPress={startHunt} />
      }
    >
      {warning && <PermissionWarningNotice {...warning} />}
      <View className="gap-1">
        <TextField
          label={t('hunts.live.start.siteName')}
          detail={describeSiteName()}
          placeholder={linkedPermission?.siteName ?? t('hunts.live.start.siteNamePlaceholder')}
          value={siteName}
          onChangeText={(text) => changeValues({ siteName: text })}
          maxLength={RECORD_LIMITS.nameLength}
          autoCapitalize="words"
          autoCorrect={false}
          selectTextOnFocus
          returnKeyType="go"
          onSubmitEditing={() => void startHunt()}
        />
        <RecentSites site={site} onSelect={(name) => changeValues({ siteName: name })} />
      </View>
      <TextField
        label={t('sites.hunt.detector')}
        detail={t('common.optional')}
        placeholder={t('sites.hunt.detectorPlaceholder')}
        value={form.detectorDescription}
        onChangeText={(text) => changeValues({ detectorDescription: text })}
        maxLength={RECORD_LIMITS.nameLength}
        autoCorrect={false}
        returnKeyType="done"
      />
      <HuntPermissionField {...huntPermission} />
    </Sheet>
  );
}

function PermissionWarningNotice({ permission, reason }: PermissionWarning): ReactElement {
  const { t } = useTranslation();
  const { siteName, ownerName } = permission;
  return (
    <Notice
      icon="warning-outline"
      title={t(`permissions.hunt.warningTitles.${reason}`)}
      message={t('permissions.hunt.warning', { siteName, ownerName })}
    />
  );
}
