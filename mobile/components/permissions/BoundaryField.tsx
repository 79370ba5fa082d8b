import { getBoundaryAreaM2, type Boundary } from '@furrow/core';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { joinCaption } from '../../utils/measureFormatters';
import { formatFieldCount } from '../../utils/permissions/permissionTexts';
import type { PermissionFormValues } from '../../validation/permissionSchemas';
import { FieldFrame } from '../form/FieldFrame';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { mergeClasses } from '../ui/mergeClasses';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { BoundaryEditorModal } from './BoundaryEditorModal';
import { BoundaryMap } from './BoundaryMap';
import { SiteOutlinesChip } from './SiteOutlinesChip';

export function BoundaryField({
  control,
}: {
  control: Control<PermissionFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const {
    field: { value: boundary, onChange },
    fieldState: { error },
  } = useController({ control, name: 'boundary' });
  const [isEditing, setIsEditing] = useState(false);

  function openEditor(): void {
    Keyboard.dismiss();
    setIsEditing(true);
  }

  function handleConfirm(drawnBoundary: Boundary | null): void {
    onChange(drawnBoundary);
    setIsEditing(false);
  }

  return (
    <FieldFrame
      label={t('permissions.boundary.label')}
      detail={
        boundary
          ? joinCaption([formatFieldCount(boundary), formatArea(getBoundaryAreaM2(boundary)).text])
          : undefined
      }
      error={error?.message}
    >
      {boundary ? (
        <View>
          <BoundaryMap boundary={boundary} color="primary" />
          <Button
            label={t('common.edit')}
            accessibilityLabel={t('permissions.boundary.edit')}
            variant="glass"
            size="compact"
            className="absolute right-2 top-2"
            onPress={openEditor}
          />
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label={t('permissions.boundary.draw')}
          onPress={openEditor}
          className={mergeClasses(
            'min-h-28 items-center justify-center rounded-tile border border-dashed border-placeholder p-3 active:opacity-70',
            error && 'border-error',
          )}
        >
          <Icon name="map-outline" size={26} color="accent" />
          <Text variant="bodyBold" className="mt-1 text-center">
            {t('permissions.boundary.draw')}
          </Text>
          <Text variant="caption" className="text-center">
            {t('permissions.boundary.drawHint')}
          </Text>
        </Pressable>
      )}
      <SiteOutlinesChip boundary={boundary} onChange={onChange} />
      {isEditing && (
        <BoundaryEditorModal
          initialBoundary={boundary}
          onConfirm={handleConfirm}
          onClose={() => setIsEditing(false)}
        />
      )}
    </FieldFrame>
  );
}
