import { parsePositionText, type Position } from '@furrow/core';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { CameraTarget, InitialCamera, MapHandle } from '../../adapters/map/mapView';
import { extractFindspot, FINDSPOT_ZOOM, type Findspot } from '../../services/finds/findspot';
import { getInitialCamera } from '../../services/map/initialCamera';
import { playHaptic } from '../../utils/haptics';
import { getBoundsCenter } from '../../utils/map/mercator';
import { useAccount, useAdapters } from '../useServices';
import { useToast } from '../useToast';

const SITE_ZOOM = 17;

interface PinPlacement {
  mapRef: RefObject<MapHandle | null>;
  initialCamera: InitialCamera;
  findspot: Findspot | null;
  hasCurrentFix: boolean;
  trackCamera: (camera: CameraTarget) => void;
  placePin: (position: Position) => void;
  placePinAtCenter: () => void;
  placePinAtCurrentFix: () => void;
  /** Returns false when `text` is neither a grid reference nor coordinates. */
  placePinAtText: (text: string) => boolean;
}

export function usePinPlacement(
  initialFindspot: Findspot | null,
  huntId: string | null,
): PinPlacement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { clock } = useAdapters();
  const account = useAccount();
  const { locationService } = account;
  const hasCurrentFix = useStore(
    locationService.store,
    () => locationService.getItemPosition() !== null,
  );
  const [findspot, setFindspot] = useState(initialFindspot && extractFindspot(initialFindspot));
  const [initialCamera] = useState((): InitialCamera => {
    if (findspot) return { center: findspot, zoom: FINDSPOT_ZOOM };
    const huntBbox = huntId && account.stores.hunt.getState().getById(huntId)?.bbox;
    if (huntBbox) return { center: getBoundsCenter(huntBbox), zoom: SITE_ZOOM };
    return getInitialCamera(account, clock);
  });
  const mapRef = useRef<MapHandle>(null);
  const centerRef = useRef('center' in initialCamera ? initialCamera.center : null);

  useEffect(() => locationService.watchPosition(), [locationService]);

  function placePin({ lat, lon }: Position): void {
    playHaptic('selection');
    setFindspot({ lat, lon, accuracyM: null });
  }

  function jumpToFindspot(nextFindspot: Findspot | null): boolean {
    if (!nextFindspot) return false;
    setFindspot(nextFindspot);
    mapRef.current?.moveCamera({ center: nextFindspot, zoom: FINDSPOT_ZOOM });
    return true;
  }

  return {
    mapRef,
    initialCamera,
    findspot,
    hasCurrentFix,
    placePin,
    placePinAtCenter() {
      if (centerRef.current) placePin(centerRef.current);
    },
    trackCamera({ center }) {
      centerRef.current = center;
    },
    placePinAtText: (text) => jumpToFindspot(parsePositionText(text)),
    placePinAtCurrentFix() {
      if (jumpToFindspot(locationService.getItemPosition())) return;
      showToast({ kind: 'error', message: t('finds.pin.noFix') });
    },
  };
}
