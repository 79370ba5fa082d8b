import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PERMISSION_STATUS_STYLES } from '../../constants/permissionStatus';
import { usePermissionActions } from '../../hooks/permissions/usePermissionActions';
import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh';
import type { PermissionEntry } from '../../utils/permissions/permissionList';
import {
  describePermissionState,
  getPermissionTitle,
} from '../../utils/permissions/permissionTexts';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScrollScreen } from '../layout/ScrollScreen';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { BoundaryMap } from './BoundaryMap';
import { NextStepButton } from './NextStepButton';
import { PermissionActionRows } from './PermissionActionRows';
import { PermissionStatusPill } from './PermissionStatusPill';
import { RemovalDialog } from './RemovalDialog';
import { SendLinkDialog } from './sharing/SendLinkDialog';
import { SignedResponse } from './SignedResponse';
import { TermsList } from './TermsList';

export function PermissionDetail({ entry }: { entry: PermissionEntry }): ReactElement {
  const { t } = useTranslation();
  const { permission, state, status } = entry;
  const { tone } = PERMISSION_STATUS_STYLES[status];
  const refreshProps = useSyncRefresh();
  const actions = usePermissionActions(permission.id);
  const { dialog } = actions;
  const closeDialog = (): void => actions.setDialog(null);
  const editButton = status === 'draft' && (
    <IconButton icon="create-outline" label={t('common.edit')} onPress={actions.editDraft} />
  );

  return (
    <>
      <ScrollScreen
        {...refreshProps}
        glowTone={tone}
        header={<ScreenHeader title={t('permissions.detail.title')} trailing={editButton} />}
        footer={status !== 'granted' && <NextStepButton entry={entry} actions={actions} />}
        contentClassName="gap-3"
      >
        {permission.boundary && <BoundaryMap boundary={permission.boundary} color={tone} />}
        <View className="gap-1.5">
          <View className="flex-row flex-wrap items-center gap-2">
            <PermissionStatusPill status={status} />
            <Text variant="label">{describePermissionState(entry)}</Text>
          </View>
          <Text role="heading" variant="largeTitle">
            {getPermissionTitle(permission)}
          </Text>
        </View>
        {state === 'unsent' && <Notice tone="accent" message={t('permissions.detail.unsent')} />}
        <SignedResponse entry={entry} />
        <TermsList permission={permission} />
        <PermissionActionRows status={status} actions={actions} />
      </ScrollScreen>
      {dialog?.type === 'send' && (
        <SendLinkDialog permission={permission} shareUrl={dialog.shareUrl} onClose={closeDialog} />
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
