import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../ui/Button';

interface NewPermissionButtonsProps {
  /** The site that the new permission is for. */
  siteId?: string;
  onOpenForm: (route: Href) => void;
}

export function NewPermissionButtons({
  siteId,
  onOpenForm,
}: NewPermissionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const openForm = (type: 'request' | 'agreement'): void =>
    onOpenForm({ pathname: '/permissions/new', params: { type, siteId } });

  return (
    <View className="gap-2">
      <Button icon="add" label={t('permissions.newRequest')} onPress={() => openForm('request')} />
      <Button
        variant="secondary"
        label={t('permissions.agreement.add')}
        onPress={() => openForm('agreement')}
      />
    </View>
  );
}
