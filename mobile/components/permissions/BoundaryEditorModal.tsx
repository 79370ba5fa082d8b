import type { Boundary, BoundingBox } from '@furrow/core';
import { SPACING } from '@furrow/theme';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapSource } from '../../adapters/map/mapSource';
import type { InitialCamera } from '../../adapters/map/mapView';
import { useBoundaryFields } from '../../hooks/permissions/useBoundaryFields';
import { useBoundarySources } from '../../hooks/permissions/useBoundarySources';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAccount, useAdapters } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { getInitialCamera } from '../../services/map/initialCamera';
import { getBoundaryBounds } from '../../utils/permissions/boundaryMap';
import { DiscardChangesDialog } from '../form/DiscardChangesDialog';
import { FullScreenModal } from '../layout/FullScreenModal';
import { DrawingEditor, FIELD_ZOOM } from '../map/drawing/DrawingEditor';
import { Button } from '../ui/Button';
import { FilterChips } from '../ui/FilterChips';
import { IconButton } from '../ui/IconButton';

/** The space that the editor's title bar and panel cover inside the safe area. */
const TITLE_BAR_CLEARANCE = 90;
const PANEL_CLEARANCE = 290;
const FIELD_CHIPS_CLEARANCE = 60;
const LARGE_TEXT_CLEARANCE = 40;

function useEditorCamera(bounds: BoundingBox | null, hasSeveralFields: boolean): InitialCamera {
  const { clock } = useAdapters();
  const account = useAccount();
  const insets = useSafeAreaInsets();
  const panelClearance = PANEL_CLEARANCE + (useIsLargeText() ? LARGE_TEXT_CLEARANCE : 0);
  const [camera] = useState(() => getInitialCamera(account, clock));
  if (!bounds) {
    return 'zoom' in camera ? { ...camera, zoom: Math.min(camera.zoom, FIELD_ZOOM) } : camera;
  }
  const padding = {
    top: insets.top + TITLE_BAR_CLEARANCE,
    right: SPACING.xxl,
    bottom: insets.bottom + panelClearance + (hasSeveralFields ? FIELD_CHIPS_CLEARANCE : 0),
    left: SPACING.xxl,
  };
  return { bounds, padding };
}

interface BoundaryEditorModalProps {
  initialBoundary: Boundary | null;
  /** Defaults to the bounds of `initialBoundary`. */
  initialBounds?: BoundingBox | null;
  sources?: readonly MapSource[];
  /** Does not close the modal. `boundary` is null when the user removed every field. */
  onConfirm: (boundary: Boundary | null) => void;
  onClose: () => void;
}

/** It opens when it mounts. */
export function BoundaryEditorModal({
  initialBoundary,
  initialBounds = initialBoundary && getBoundaryBounds(initialBoundary),
  sources = [],
  onConfirm,
  onClose,
}: BoundaryEditorModalProps): ReactElement {
  const { t } = useTranslation();
  const { drawing, boundary, error, isRestored, ...fields } = useBoundaryFields(initialBoundary);
  const { showToast } = useToast();
  const [bounds] = useState(() =>
    isRestored && boundary ? getBoundaryBounds(boundary) : initialBounds,
  );
  const [hasSeveralFields] = useState(fields.fieldCount > 1);
  const initialCamera = useEditorCamera(bounds, hasSeveralFields);
  const boundarySources = useBoundarySources();
  const discardGuard = useDiscardGuard(fields.hasChanges, { isModal: true });
  const fieldOptions = Array.from({ length: fields.fieldCount }, (_, index) => ({
    value: index,
    label: t('permissions.boundary.field', { fieldNumber: index + 1 }),
  }));

  const isLargeText = useIsLargeText();
  const addFieldProps = {
    label: t('permissions.boundary.addField'),
    variant: 'secondary',
    isDisabled: !fields.canAddField,
    onPress: fields.addField,
  } as const;
  const isRemoval = initialBoundary !== null && fields.isEmpty;

  useEffect(() => {
    if (isRestored) showToast({ kind: 'info', message: t('permissions.boundary.restored') });
  }, [isRestored, showToast, t]);

  function requestClose(): void {
    discardGuard.leaveForm(() => {
      fields.deleteDraft();
      onClose();
    });
  }

  function confirmBoundary(): void {
    fields.deleteDraft();
    onConfirm(boundary);
  }

  return (
    <FullScreenModal isVisible title={t('permissions.boundary.draw')} onClose={requestClose}>
      <DrawingEditor
        drawing={drawing}
        title={t('permissions.boundary.draw')}
        initialCamera={initialCamera}
        sources={[...boundarySources, ...sources, fields.otherFieldsSource]}
        error={error}
        onClose={requestClose}
      >
        {fields.fieldCount > 1 && (
          <FilterChips
            accessibilityLabel={t('permissions.boundary.fields')}
            options={fieldOptions}
            value={fields.selectedIndex}
            onChange={fields.selectField}
          />
        )}
        <View className="flex-row flex-wrap gap-2">
          {isLargeText ? (
            <IconButton {...addFieldProps} icon="add" />
          ) : (
            <Button {...addFieldProps} className="grow px-2" />
          )}
          <Button
            label={t(isRemoval ? 'permissions.boundary.remove' : 'permissions.boundary.confirm')}
            variant={isRemoval ? 'destructive' : 'primary'}
            className="grow px-2"
            isDisabled={!boundary && !isRemoval}
            onPress={confirmBoundary}
          />
        </View>
      </DrawingEditor>
      <DiscardChangesDialog
        {...discardGuard.dialogProps}
        message={t('permissions.boundary.discardMessage')}
      />
    </FullScreenModal>
  );
}
