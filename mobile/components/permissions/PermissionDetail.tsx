import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PERMISSION_STATUS_STYLES } from '../../constants/permissionStatus';
import { usePermissionActions } from '../../hooks/permissions/usePermissionActions';
import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh';
import type { DisplayStatus, PermissionEntry } from '../../utils/permissions/permissionList';
import {
  describePermissionState,
  getPermissionTitle,
} from '../../utils/permissions/permissionTexts';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScrollScreen } from '../layout/ScrollScreen';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { AgreementRecord } from './AgreementRecord';
import { BoundaryMap } from './BoundaryMap';
import { NextStepButton } from './NextStepButton';
import { PermissionActionRows } from './PermissionActionRows';
import { PermissionStatusPill } from './PermissionStatusPill';
import { RemovalDialog } from './RemovalDialog';
import { ReplaceRequestDialog } from './ReplaceRequestDialog';
import { SendLinkDialog } from './sharing/SendLinkDialog';
import { SignedResponse } from './SignedResponse';
import { TermsList } from './TermsList';

const MAX_LARGE_TITLE_LENGTH = 24;
const EDITABLE_STATUSES: readonly DisplayStatus[] = ['draft', 'requested', 'verbal', 'paper'];

export function PermissionDetail({ entry }: { entry: PermissionEntry }): ReactElement {
  const { t } = useTranslation();
  const { permission, state, status } = entry;
  const { tone } = PERMISSION_STATUS_STYLES[status];
  const title = getPermissionTitle(permission);
  const refreshProps = useSyncRefresh();
  const actions = usePermissionActions(permission.id);
  const { dialog } = actions;
  const closeDialog = (): void => actions.setDialog(null);
  const isGranted = state === 'granted' || state === 'notStarted';
  const editButton = EDITABLE_STATUSES.includes(status) && (
    <IconButton
      icon="create-outline"
      label={t('common.edit')}
      onPress={
        status === 'requested' ? () => actions.setDialog({ type: 'replace' }) : actions.openForm
      }
    />
  );

  return (
    <>
      <ScrollScreen
        {...refreshProps}
        glowTone={tone}
        header={<ScreenHeader title={t('permissions.detail.title')} trailing={editButton} />}
        footer={!isGranted && <NextStepButton entry={entry} actions={actions} />}
        contentClassName="gap-3"
      >
        {permission.boundary && <BoundaryMap boundary={permission.boundary} color={tone} />}
        <View className="gap-1.5">
          <View className="flex-row flex-wrap items-center gap-2">
            <PermissionStatusPill status={status} />
            <Text variant="label">{describePermissionState(entry)}</Text>
          </View>
          <Text
            role="heading"
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'largeTitle'}
          >
            {title}
          </Text>
        </View>
        {state === 'unsent' && <Notice tone="accent" message={t('permissions.detail.unsent')} />}
        <SignedResponse entry={entry} />
        <AgreementRecord entry={entry} />
        <TermsList permission={permission} />
        <PermissionActionRows entry={entry} actions={actions} />
      </ScrollScreen>
      {dialog?.type === 'send' && (
        <SendLinkDialog permission={permission} shareUrl={dialog.shareUrl} onClose={closeDialog} />
      )}
      {dialog?.type === 'replace' && (
        <ReplaceRequestDialog onConfirm={actions.replaceRequest} onClose={closeDialog} />
      )}
      {dialog?.type === 'removal' && (
        <RemovalDialog
          permissionId={permission.id}
          removal={dialog.removal}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
