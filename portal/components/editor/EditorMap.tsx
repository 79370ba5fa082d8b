import { getOverlayBoundingBox } from '@furrow/core';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditorResources } from '../../api/editorApi';
import type { OverlayForm } from '../../hooks/useOverlayForm';
import { Notice } from '../ui/Notice';
import { createEditorMap } from './createEditorMap';
import { MapboxLogo } from './MapboxLogo';
import { MapControls } from './MapControls';
import { PlacedImage } from './PlacedImage';

interface EditorMapProps {
  map: MapLibreMap | null;
  onMapChange: (map: MapLibreMap) => void;
  resources: EditorResources;
  form: OverlayForm;
}

export function EditorMap({ map, onMapChange, resources, form }: EditorMapProps): ReactElement {
  const { t } = useTranslation();
  const { image, mapStyle } = resources;
  const { placement, opacity, isTooWide } = form;
  // An image that has no site yet would cover the map on which the user looks for one.
  const isImageVisible = !isTooWide || placement.hasMoved;
  const [initialArea] = useState(() => getOverlayBoundingBox(placement.bounds));
  const [isLocked, setIsLocked] = useState(false);
  const [hasTileError, setHasTileError] = useState(false);

  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      const newMap = createEditorMap(container, resources, initialArea);
      newMap.on('error', () => setHasTileError(true));
      newMap.on('movestart', () => setHasTileError(false));
      onMapChange(newMap);
      return () => newMap.remove();
    },
    [resources, initialArea, onMapChange],
  );

  return (
    <>
      {/* Unlike `hidden`, `clip` does not scroll to a focused handle that is out of view. */}
      <div
        ref={attachMap}
        data-testid="editor-map"
        className="size-full select-none !overflow-clip"
      />
      {map && (
        <>
          {isImageVisible && (
            <PlacedImage
              map={map}
              image={image}
              placement={placement}
              opacity={opacity}
              isLocked={isLocked}
            />
          )}
          <MapControls
            map={map}
            aspectRatio={image.width / image.height}
            placement={placement}
            isLocked={isLocked}
            onLockChange={setIsLocked}
          />
        </>
      )}
      <div className="pointer-events-none absolute bottom-8 left-3 right-20 flex flex-col items-start gap-2">
        {(hasTileError || mapStyle.layers.length === 0) && (
          <Notice tone="warning" message={t('editor.noBaseMap')} />
        )}
        <MapboxLogo mapStyle={mapStyle} />
      </div>
    </>
  );
}
