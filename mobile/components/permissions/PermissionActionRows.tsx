import type { PermissionStatus } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PermissionActions } from '../../hooks/permissions/usePermissionActions';
import { SettingsRow } from '../ui/SettingsRow';

interface PermissionActionRowsProps {
  status: PermissionStatus;
  actions: PermissionActions;
}

export function PermissionActionRows({ status, actions }: PermissionActionRowsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2 pt-3">
      {(status === 'granted' || status === 'requested') && (
        <>
          <SettingsRow
            icon="copy-outline"
            label={t('permissions.detail.copy')}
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
