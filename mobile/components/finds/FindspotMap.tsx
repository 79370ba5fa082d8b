import type { Position } from '@furrow/core';
import { SPACING, type GlyphName } from '@furrow/theme';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHuntTrailSources } from '../../hooks/hunts/useHuntTrailSources';
import { useMapSettings } from '../../hooks/map/useMapSettings';
import { FINDSPOT_ZOOM } from '../../services/finds/findspot';
import { FieldMap } from '../map/FieldMap';

interface FindspotMapProps {
  position: Position;
  glyph: GlyphName;
  huntId: string | null;
}

/** A still map of one findspot on its hunt's trail. */
export function FindspotMap({
  position: { lat, lon },
  glyph,
  huntId,
}: FindspotMapProps): ReactElement {
  const { t } = useTranslation();
  const { baseStyle } = useMapSettings();
  const trailSources = useHuntTrailSources(huntId);
  const markers = useMemo(
    () => [
      {
        id: 'findspot',
        position: { lat, lon },
        glyph,
        getAccessibilityLabel: () => t('finds.pin.label'),
      },
    ],
    [glyph, lat, lon, t],
  );

  return (
    <View className="h-36 overflow-hidden rounded-tile bg-surface">
      <FieldMap
        // The map reads `initialCamera` only on mount.
        key={`${lat},${lon}`}
        baseStyle={baseStyle}
        initialCamera={{ center: { lat, lon }, zoom: FINDSPOT_ZOOM }}
        isInteractive={false}
        sources={trailSources}
        markers={markers}
        ornamentInsets={{ bottom: SPACING.xs, left: SPACING.xs }}
      />
    </View>
  );
}
