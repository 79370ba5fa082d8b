import { getUnsignedAgreementType } from '@furrow/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PermissionEntry } from '../../utils/permissions/permissionList';
import { PhotoTile } from '../finds/form/PhotoTiles';
import { PhotoViewerModal } from '../finds/PhotoViewerModal';
import { Text } from '../ui/Text';

/** A verbal or paper agreement's counterpart of `SignedResponse`, which it must not resemble. */
export function AgreementRecord({ entry }: { entry: PermissionEntry }): ReactElement | null {
  const { t } = useTranslation();
  const [viewer, setViewer] = useState({ isVisible: false, initialIndex: 0 });
  const agreementType = getUnsignedAgreementType(entry.permission);
  if (!agreementType) return null;

  const { photoKeys } = entry.permission;
  return (
    <View className="gap-3 rounded-tile border border-dashed border-placeholder p-4">
      <View accessible className="gap-0.5">
        <Text variant="overline">{t('permissions.agreement.ownRecord')}</Text>
        <Text variant="bodyBold">{t(`permissions.agreement.${agreementType}`)}</Text>
        <Text variant="footnote">{t('permissions.agreement.unsigned')}</Text>
        {entry.status !== agreementType && (
          <Text variant="labelBold">{t('permissions.response.lapsed')}</Text>
        )}
      </View>
      {photoKeys.length > 0 && (
        <View
          role="group"
          aria-label={t('permissions.agreement.photos')}
          className="-m-1 flex-row flex-wrap"
        >
          {photoKeys.map((photoKey, index) => (
            <PhotoTile
              key={photoKey}
              photoKey={photoKey}
              label={t('finds.photo.label', { position: index + 1, photoCount: photoKeys.length })}
              onPress={() => setViewer({ isVisible: true, initialIndex: index })}
            />
          ))}
          <PhotoViewerModal
            {...viewer}
            photoKeys={photoKeys}
            onClose={() => setViewer({ ...viewer, isVisible: false })}
          />
        </View>
      )}
    </View>
  );
}
