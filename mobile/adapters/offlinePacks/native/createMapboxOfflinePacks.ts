import { getTileZoomRange, type OfflineRegion } from '@furrow/core';
import { offlineManager, setAccessToken } from '@rnmapbox/maps';
import { z } from 'zod';

import { STYLE_URLS } from '../../map/native/mapboxStyles';
import type { DownloadEvent, OfflinePacks } from '../offlinePacks';

/** Resuming a pack cancels its pending load, which Mapbox reports as an error of that pack. */
const CANCELLATION_PATTERN = /cancel/i;

/** The library's types declare these as required, but a pack without progress omits them. */
const statusSchema = z.object({
  completedResourceCount: z.number().default(0),
  completedResourceSize: z.number().default(0),
  requiredResourceCount: z.number().default(0),
});

type PackOptions = Parameters<typeof offlineManager.createPack>[0];

/** Ignores `state`, which is `complete` for zero of zero resources. */
function parseStatus(status: unknown): DownloadEvent {
  const { completedResourceCount, completedResourceSize, requiredResourceCount } =
    statusSchema.parse(status);
  const fraction = requiredResourceCount > 0 ? completedResourceCount / requiredResourceCount : 0;
  return fraction < 1
    ? { type: 'progress', fraction }
    : { type: 'complete', sizeBytes: completedResourceSize };
}

function buildPackOptions(name: string, region: OfflineRegion): PackOptions {
  const [west, south, east, north] = region.bbox;
  return {
    name,
    styleURL: STYLE_URLS[region.baseStyle],
    bounds: [
      [east < west ? east + 360 : east, north],
      [west, south],
    ],
    ...getTileZoomRange(region),
  };
}

/** Each call sets `accessToken`, because a download resumes at launch before any map is set up. */
export function createMapboxOfflinePacks(accessToken: string): OfflinePacks {
  return {
    async startDownload(packId, region, listener) {
      function emitEvent(event: DownloadEvent): void {
        if (event.type !== 'progress') offlineManager.unsubscribe(packId);
        listener(event);
      }
      function handleStatus(_pack: unknown, status: { state: unknown }): void {
        const event = parseStatus(status);
        emitEvent(event);
        // `offlineManager` unsubscribes on any `complete` state, once this listener has returned.
        if (event.type === 'progress' && status.state === 'complete') {
          queueMicrotask(() => void offlineManager.subscribe(packId, handleStatus, handleError));
        }
      }
      function handleError(_pack: unknown, { message }: { message: string }): void {
        if (!CANCELLATION_PATTERN.test(message)) emitEvent({ type: 'error', message });
      }

      await setAccessToken(accessToken);
      const pack = await offlineManager.getPack(packId);
      if (!pack) {
        const options = buildPackOptions(packId, region);
        await offlineManager.createPack(options, handleStatus, handleError);
        return;
      }
      const status = await pack.status();
      await offlineManager.subscribe(packId, handleStatus, handleError);
      // A pack with all its tiles may send no event. It is still resumed, to complete its style.
      emitEvent(parseStatus(status));
      await pack.resume();
    },

    async deletePack(packId) {
      await setAccessToken(accessToken);
      await offlineManager.deletePack(packId);
      offlineManager.unsubscribe(packId);
    },
  };
}
