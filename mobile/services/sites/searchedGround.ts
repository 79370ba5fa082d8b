import {
  createSearchedArea,
  createTilePyramid,
  doBoundingBoxesIntersect,
  rasterizeTrack,
  sortByTime,
  type BoundingBox,
  type FillPolygon,
  type Hunt,
  type SearchedArea,
  type Site,
  type TileMap,
  type YieldToUi,
} from '@furrow/core';
import { Mutex } from 'async-mutex';

const PARTIAL_FILL_HUNT_COUNT = 4;
/** In characters of `simplifiedTrack`. A yield waits for a frame, which is longer than a short hunt takes. */
const CHUNK_TRACK_LENGTH = 1500;

interface FillRequest {
  /** Compared by identity with that of the previous request. */
  hunts: readonly Hunt[];
  bbox: BoundingBox;
  /** Abort a request before making the next. */
  signal: AbortSignal;
  /** Receives a fill with the latest `PARTIAL_FILL_HUNT_COUNT` new hunts, then the whole fill. */
  onFill: (polygons: FillPolygon[]) => void;
}

export interface AreaMeasurer {
  /** The union of `hunts` inside the site's boundary. Resolves to null when `signal` aborts. */
  measureSearchedM2(
    site: Site,
    hunts: readonly Hunt[],
    signal: AbortSignal,
  ): Promise<number | null>;
}

/** Changes whenever `simplifiedTrack` does. */
function getTrackVersion({ trackKey, figuresVersion }: Hunt): string {
  return `${trackKey}/${figuresVersion}`;
}

/**
 * The loader rasterizes a hunt when a request's `bbox` first touches it. It keeps only their union,
 * so it starts again when one of them leaves `hunts`.
 */
export function createFillLoader(yieldToUi: YieldToUi): (request: FillRequest) => Promise<void> {
  const mutex = new Mutex();
  let pyramid = createTilePyramid();
  const addedVersions = new Set<string>();
  let currentHunts: readonly Hunt[] = [];
  let pendingHunts = new Set<Hunt>();
  /** A partial fill of a new `pyramid` would hide ground that the previous fill shows. */
  let isRebuilding = false;

  function isAdded(hunt: Hunt): boolean {
    return addedVersions.size > 0 && addedVersions.has(getTrackVersion(hunt));
  }

  function replaceHunts(hunts: readonly Hunt[]): void {
    const keptVersions = new Set(hunts.filter(isAdded).map(getTrackVersion));
    if (keptVersions.size < addedVersions.size) {
      pyramid = createTilePyramid();
      addedVersions.clear();
      isRebuilding = true;
    }
    pendingHunts = new Set(hunts.filter((hunt) => !isAdded(hunt)));
    currentHunts = hunts;
  }

  async function addHunts(hunts: readonly Hunt[], signal: AbortSignal): Promise<void> {
    const tiles: TileMap = new Map();
    let chunkLength = Infinity;
    for (const hunt of hunts) {
      if (chunkLength >= CHUNK_TRACK_LENGTH) {
        await yieldToUi();
        chunkLength = 0;
      }
      if (signal.aborted) break;
      chunkLength += hunt.simplifiedTrack.join('').length;
      await rasterizeTrack(tiles, hunt, yieldToUi);
      addedVersions.add(getTrackVersion(hunt));
      pendingHunts.delete(hunt);
    }
    pyramid.addTiles(tiles);
  }

  async function reportFill({ bbox, signal, onFill }: FillRequest): Promise<void> {
    const polygons = signal.aborted ? [] : await pyramid.queryPolygons(bbox, yieldToUi);
    if (signal.aborted) return;
    isRebuilding = false;
    onFill(polygons);
  }

  async function loadFill(request: FillRequest): Promise<void> {
    const { hunts, bbox, signal } = request;
    if (hunts !== currentHunts) replaceHunts(hunts);
    const nearbyHunts = sortByTime(
      [...pendingHunts].filter((hunt) => hunt.bbox && doBoundingBoxesIntersect(hunt.bbox, bbox)),
      ({ startedAt }) => startedAt,
      'newestFirst',
    );
    if (nearbyHunts.length > PARTIAL_FILL_HUNT_COUNT && !isRebuilding) {
      await addHunts(nearbyHunts.splice(0, PARTIAL_FILL_HUNT_COUNT), signal);
      await reportFill(request);
    }
    await addHunts(nearbyHunts, signal);
    await reportFill(request);
  }

  return (request) => mutex.runExclusive(() => loadFill(request));
}

/** Keeps each site's union until a hunt leaves it, so a new hunt is the only one rasterized. */
export function createAreaMeasurer(yieldToUi: YieldToUi): AreaMeasurer {
  const mutex = new Mutex();
  const unionsBySiteId = new Map<string, { area: SearchedArea; versions: Set<string> }>();

  return {
    measureSearchedM2: (site, hunts, signal) =>
      mutex.runExclusive(async () => {
        const versions = new Set(hunts.map(getTrackVersion));
        let union = unionsBySiteId.get(site.id);
        if (!union || [...union.versions].some((version) => !versions.has(version))) {
          union = { area: createSearchedArea(), versions: new Set() };
          unionsBySiteId.set(site.id, union);
        }
        for (const hunt of hunts) {
          if (signal.aborted) return null;
          if (union.versions.has(getTrackVersion(hunt))) continue;
          await union.area.addHunt(hunt, yieldToUi);
          union.versions.add(getTrackVersion(hunt));
        }
        return union.area.measureAreaM2(site.boundary, yieldToUi);
      }),
  };
}
