import type { Boundary } from '@furrow/core';
import { SPACING, type ColorName } from '@furrow/theme';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMapSettings } from '../../hooks/map/useMapSettings';
import { buildBoundarySource, getBoundaryBounds } from '../../utils/permissions/boundaryMap';
import { FieldMap } from '../map/FieldMap';

const FILL_OPACITY = 0.2;
const PADDING = { top: SPACING.xl, right: SPACING.xl, bottom: SPACING.xl, left: SPACING.xl };

interface BoundaryMapProps {
  boundary: Boundary;
  color: ColorName;
}

/** A still map that fits one boundary. */
export function BoundaryMap({ boundary, color }: BoundaryMapProps): ReactElement {
  const { t } = useTranslation();
  const { baseStyle } = useMapSettings();
  const bounds = getBoundaryBounds(boundary);
  const source = useMemo(
    () => buildBoundarySource([{ boundary, color }], FILL_OPACITY),
    [boundary, color],
  );

  return (
    <View
      role="group"
      aria-label={t('permissions.boundary.map')}
      className="h-44 overflow-hidden rounded-tile bg-surface"
    >
      <FieldMap
        // The map reads `initialCamera` only on mount.
        key={String(bounds)}
        baseStyle={baseStyle}
        initialCamera={{ bounds, padding: PADDING }}
        isInteractive={false}
        sources={[source]}
        ornamentInsets={{ left: SPACING.xs }}
      />
    </View>
  );
}
