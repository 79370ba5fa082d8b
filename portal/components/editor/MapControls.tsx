import { getOverlayBoundingBox } from '@furrow/core';
import { Lock, LockOpen, LocateFixed, Minus, Plus, Scan, Undo2 } from 'lucide-react';
import type { Map as MapLibreMap } from 'maplibre-gl';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fitImageInBox } from '../../geometry/placement';
import type { Placement } from '../../hooks/usePlacement';
import { IconButton } from '../ui/IconButton';
import { getUnobstructedArea, showArea } from './createEditorMap';

interface MapControlsProps {
  map: MapLibreMap;
  aspectRatio: number;
  placement: Placement;
  isLocked: boolean;
  onLockChange: (isLocked: boolean) => void;
}

export function MapControls({
  map,
  aspectRatio,
  placement,
  isLocked,
  onLockChange,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation();

  function moveImageIntoView(): void {
    placement.startMove();
    placement.updateBounds(fitImageInBox(getUnobstructedArea(map), aspectRatio));
  }

  return (
    <div className="pointer-events-none absolute inset-3 bottom-8 flex items-start gap-2">
      <IconButton
        icon={Undo2}
        label={t('editor.undo')}
        disabled={!placement.hasMoved}
        onClick={placement.undoMove}
      />
      <button
        onClick={moveImageIntoView}
        className="pointer-events-auto flex min-h-12 items-center gap-2 rounded-full border border-hairline bg-glass px-4 text-sm font-bold hover:bg-surface active:opacity-70"
      >
        <LocateFixed size={18} />
        {t('editor.bringImage')}
      </button>
      <div className="ml-auto flex h-full flex-col gap-2">
        <IconButton
          icon={isLocked ? Lock : LockOpen}
          label={t('editor.lockImage')}
          aria-pressed={isLocked}
          onClick={() => onLockChange(!isLocked)}
        />
        <div className="grow" />
        <IconButton
          icon={Scan}
          label={t('editor.showImage')}
          onClick={() => showArea(map, getOverlayBoundingBox(placement.bounds))}
        />
        <IconButton icon={Plus} label={t('editor.zoomIn')} onClick={() => map.zoomIn()} />
        <IconButton icon={Minus} label={t('editor.zoomOut')} onClick={() => map.zoomOut()} />
      </div>
    </div>
  );
}
