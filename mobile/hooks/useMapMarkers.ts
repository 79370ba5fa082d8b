import type { Find, Flag } from '@furrow/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapMarker } from '../services/map/markerStacks';

/** One marker per record, with the record's id. Finds stack above flags, and flags above trash. */
export function useMapMarkers(finds: readonly Find[], flags: readonly Flag[]): MapMarker[] {
  const { t } = useTranslation();

  return useMemo(() => {
    const findMarkers = finds.map(({ id, lat, lon, category, findNumber, title }): MapMarker => ({
      id,
      position: { lat, lon },
      glyph: category,
      accessibilityLabel: t('map.findMarker', {
        findNumber,
        name: title || t(`categories.singular.${category}`),
      }),
    }));
    const flagMarkers = flags.map(({ id, lat, lon, note }): MapMarker => ({
      id,
      position: { lat, lon },
      glyph: 'flag',
      accessibilityLabel: note ? t('map.flagMarkerWithNote', { note }) : t('map.flagMarker'),
    }));
    return [
      ...findMarkers.filter(({ glyph }) => glyph !== 'trash'),
      ...flagMarkers,
      ...findMarkers.filter(({ glyph }) => glyph === 'trash'),
    ];
  }, [finds, flags, t]);
}
