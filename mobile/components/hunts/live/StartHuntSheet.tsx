import { RECORD_LIMITS, type PermissionWarning } from '@furrow/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHuntPermission } from '../../../hooks/permissions/useHuntPermission';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAccount } from '../../../hooks/useServices';
import { playHaptic } from '../../../utils/haptics';
import { TextField } from '../../form/TextField';
import { HuntPermissionField } from '../../permissions/HuntPermissionField';
import { RecentSites } from '../../sites/RecentSites';
import { Button } from '../../ui/Button';
import type { ModalProps } from '../../ui/ModalFrame';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';

/** The typed site name survives closing the sheet, and is cleared once a hunt has started. */
export function StartHuntSheet({
  isVisible,
  onClose,
}: Pick<ModalProps, 'isVisible' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const { recordingService } = useAccount();
  const [siteName, setSiteName] = useState('');
  const huntPermission = useHuntPermission();
  const { linkedPermission, warning } = huntPermission;
  const [startHunt, isStarting] = useAsyncAction(
    'startHunt',
    async () => {
      // The button takes presses during the closing animation, when `isVisible` is false.
      if (!isVisible) return;
      await recordingService.startHunt({
        siteName: siteName.trim() || linkedPermission?.siteName,
        permissionId: linkedPermission?.id,
      });
      playHaptic('success');
      setSiteName('');
      huntPermission.resetSelection();
      onClose();
    },
    t('hunts.live.start.failed'),
  );

  return (
    <Sheet
      title={t('hunts.live.start.title')}
      subtitle={t('hunts.live.start.subtitle')}
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <Button label={t('hunts.live.start.confirm')} isLoading={isStarting} onPress={startHunt} />
      }
    >
      {warning && <PermissionWarningNotice {...warning} />}
      <HuntPermissionField {...huntPermission} />
      <TextField
        label={t('hunts.live.start.siteName')}
        detail={t('common.optional')}
        placeholder={linkedPermission?.siteName ?? t('hunts.live.start.siteNamePlaceholder')}
        value={siteName}
        onChangeText={setSiteName}
        maxLength={RECORD_LIMITS.nameLength}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void startHunt()}
      />
      <RecentSites siteName={siteName} onSelect={setSiteName} />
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
