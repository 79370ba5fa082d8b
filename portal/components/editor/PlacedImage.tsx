import { Move, RotateCw, type LucideIcon } from 'lucide-react';
import type { Map as MapLibreMap } from 'maplibre-gl';
import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';

import type { EditorImage } from '../../api/editorApi';
import { getPerspectiveMatrix } from '../../geometry/perspective';
import { getHandlePoints, HANDLES, type Handle } from '../../geometry/quad';
import { useHandleDrag } from '../../hooks/useHandleDrag';
import type { Placement } from '../../hooks/usePlacement';
import { BlobImage } from '../ui/BlobImage';

const ICON_BY_HANDLE: Partial<Record<Handle, LucideIcon>> = { move: Move, rotate: RotateCw };

interface PlacedImageProps {
  map: MapLibreMap;
  image: EditorImage;
  placement: Placement;
  opacity: number;
  isLocked: boolean;
}

/**
 * The phone's Mapbox map draws an image in perspective. MapLibre's image source would draw two flat
 * triangles, and show the inside of a skewed image elsewhere, so a CSS transform draws it here.
 */
export function PlacedImage({
  map,
  image,
  placement,
  opacity,
  isLocked,
}: PlacedImageProps): ReactElement {
  const { t } = useTranslation();
  const { quad, imageListeners, getHandleListeners } = useHandleDrag(map, placement);
  const { blob, width, height } = image;
  const transform = `matrix3d(${getPerspectiveMatrix(quad, width, height).join()})`;
  const handlePoints = getHandlePoints(quad);

  function renderHandle(handle: Handle): ReactElement {
    const Icon = ICON_BY_HANDLE[handle];
    const { x, y } = handlePoints[handle];
    return (
      <button
        key={handle}
        aria-label={t(`editor.handles.${handle}`)}
        title={t('editor.handleHint')}
        className="group absolute -left-6 -top-6 grid size-12 cursor-move touch-none place-items-center rounded-full"
        style={{ transform: `translate(${x}px, ${y}px)` }}
        {...getHandleListeners(handle)}
      >
        <span className="rounded-full border-[3px] border-background bg-accent p-2 text-background ring-4 ring-accent/30 group-hover:ring-8 group-active:bg-primary">
          {Icon && <Icon size={16} strokeWidth={2.5} />}
        </span>
      </button>
    );
  }

  // Inside the canvas container, the wheel still zooms the map.
  return createPortal(
    <>
      <BlobImage
        blob={blob}
        className={`absolute left-0 top-0 max-w-none origin-top-left cursor-move touch-none ${isLocked ? 'pointer-events-none' : ''}`}
        style={{ width, height, opacity, transform }}
        {...imageListeners}
      />
      <svg
        aria-hidden
        className="pointer-events-none absolute inset-0 size-full fill-none stroke-accent stroke-2"
      >
        <polygon points={quad.map(({ x, y }) => `${x},${y}`).join(' ')} />
      </svg>
      {!isLocked && HANDLES.map(renderHandle)}
    </>,
    map.getCanvasContainer(),
  );
}
