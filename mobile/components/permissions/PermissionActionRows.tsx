import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PermissionActions } from '../../hooks/permissions/usePermissionActions';
import type { PermissionEntry } from '../../utils/permissions/permissionList';
import { SettingsRow } from '../ui/SettingsRow';

interface PermissionActionRowsProps {
  entry: PermissionEntry;
  actions: PermissionActions;
}

export function PermissionActionRows({
  entry: { permission, status },
  actions,
}: PermissionActionRowsProps): ReactElement {
  const { t } = useTranslation();
  const isUnsigned = status === 'verbal' || status === 'paper' || status === 'copy';
  return (
    <View className="gap-2 pt-3">
      {permission.agreementType && (
        <SettingsRow
          icon="share-outline"
          label={t('pdf.permission.action')}
          onPress={actions.openPdf}
        />
      )}
      {(isUnsigned || status === 'granted' || status === 'requested') && (
        <>
          <SettingsRow
            icon="copy-outline"
            label={t(isUnsigned ? 'permissions.detail.askToSign' : 'permissions.detail.copy')}
            onPress={actions.copyPermission}
          />
          <SettingsRow
            isDestructive
            icon="ban-outline"
            label={t('permissions.revoke.action')}
            onPress={() => actions.setDialog({ type: 'removal', removal: 'revoke' })}
          />
        </>
      )}
      <SettingsRow
        isDestructive
        icon="trash-outline"
        label={t('permissions.delete.action')}
        onPress={() => actions.setDialog({ type: 'removal', removal: 'delete' })}
      />
    </View>
  );
}
