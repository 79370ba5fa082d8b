import {
  getBoundaryProblem,
  getBoundaryVertices,
  type Boundary,
  type BoundingBox,
} from '@furrow/core';
import { SPACING } from '@furrow/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapSource } from '../../adapters/map/mapSource';
import type { InitialCamera } from '../../adapters/map/mapView';
import { useDrawing } from '../../hooks/map/useDrawing';
import { useBoundarySources } from '../../hooks/permissions/useBoundarySources';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAccount, useAdapters } from '../../hooks/useServices';
import { getInitialCamera } from '../../services/map/initialCamera';
import { getBoundaryBounds } from '../../utils/permissions/boundaryMap';
import { DiscardChangesDialog } from '../form/DiscardChangesDialog';
import { FullScreenModal } from '../layout/FullScreenModal';
import { DrawingEditor, FIELD_ZOOM } from '../map/drawing/DrawingEditor';
import { Button } from '../ui/Button';

/** The space that the editor's title bar and panel cover inside the safe area. */
const TITLE_BAR_CLEARANCE = 90;
const PANEL_CLEARANCE = 290;

function useEditorCamera(bounds: BoundingBox | null): InitialCamera {
  const { clock } = useAdapters();
  const account = useAccount();
  const insets = useSafeAreaInsets();
  const [camera] = useState(() => getInitialCamera(account, clock));
  if (!bounds) {
    return 'zoom' in camera ? { ...camera, zoom: Math.min(camera.zoom, FIELD_ZOOM) } : camera;
  }
  const padding = {
    top: insets.top + TITLE_BAR_CLEARANCE,
    right: SPACING.xxl,
    bottom: insets.bottom + PANEL_CLEARANCE,
    left: SPACING.xxl,
  };
  return { bounds, padding };
}

interface BoundaryEditorModalProps {
  initialBoundary: Boundary | null;
  /** Defaults to the bounds of `initialBoundary`. */
  initialBounds?: BoundingBox | null;
  sources?: readonly MapSource[];
  /** Does not close the modal. */
  onConfirm: (boundary: Boundary) => void;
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
  const drawing = useDrawing(
    'polygon',
    initialBoundary ? getBoundaryVertices(initialBoundary) : [],
  );
  const initialCamera = useEditorCamera(initialBounds);
  const boundarySources = useBoundarySources();
  const discardGuard = useDiscardGuard(drawing.canUndo, { isModal: true });
  const { polygon } = drawing.measurement;
  const problem = polygon && getBoundaryProblem(polygon);
  // `DrawingPanel` has its own message for `selfCrossing`.
  const hasSizeProblem = problem !== null && problem !== 'selfCrossing';

  function requestClose(): void {
    discardGuard.leaveForm(onClose);
  }

  return (
    <FullScreenModal isVisible title={t('permissions.boundary.draw')} onClose={requestClose}>
      <DrawingEditor
        drawing={drawing}
        title={t('permissions.boundary.draw')}
        initialCamera={initialCamera}
        sources={[...boundarySources, ...sources]}
        error={hasSizeProblem ? t(`permissions.problems.${problem}`) : undefined}
        onClose={requestClose}
      >
        <Button
          label={t('permissions.boundary.confirm')}
          isDisabled={!polygon || problem !== null}
          onPress={() => polygon && onConfirm(polygon)}
        />
      </DrawingEditor>
      <DiscardChangesDialog
        {...discardGuard.dialogProps}
        message={t('permissions.boundary.discardMessage')}
      />
    </FullScreenModal>
  );
}
