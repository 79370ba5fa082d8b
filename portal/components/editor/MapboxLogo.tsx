// The package supplies only this file. Its releases after 1.13 are not open source.
import logoUrl from 'mapbox-gl/src/css/svg/mapboxgl-ctrl-logo.svg';
import type { StyleSpecification } from 'maplibre-gl';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

function hasMapboxSource({ sources }: StyleSpecification): boolean {
  return Object.values(sources).some(
    (source) => 'attribution' in source && source.attribution?.includes('© Mapbox'),
  );
}

/** Mapbox's terms require its logo on a map that shows its tiles. */
export function MapboxLogo({ mapStyle }: { mapStyle: StyleSpecification }): ReactElement | null {
  const { t } = useTranslation();
  if (!hasMapboxSource(mapStyle)) return null;

  return (
    <a
      href="https://www.mapbox.com/"
      target="_blank"
      rel="noreferrer"
      className="pointer-events-auto"
    >
      <img src={logoUrl} alt={t('editor.mapboxLogo')} />
    </a>
  );
}
