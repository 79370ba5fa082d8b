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

/** A partial fill is reported after this many new hunts, and after each power of it. */
const PARTIAL_FILL_FACTOR = 4;

interface FillRequest {
  /** Compared by identity with that of the previous request. */
  hunts: readonly Hunt[];
  bbox: BoundingBox;
  /** Abort a request before making the next. */
  signal: AbortSignal;
  /** Receives partial fills while many hunts are new, and then the whole fill. */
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

/** Shared by the live map and the site page. */
const tilesByHunt = new WeakMap<Hunt, TileMap>();

/** Changes whenever `simplifiedTrack` does. */
function getTrackVersion({ trackKey, figuresVersion }: Hunt): string {
  return `${trackKey}/${figuresVersion}`;
}

/** The loader rasterizes a hunt once, when a request's `bbox` first touches it. */
export function createFillLoader(yieldToUi: YieldToUi): (request: FillRequest) => Promise<void> {
  const pyramid = createTilePyramid();
  const tilesByVersion = new Map<string, TileMap>();
  let currentHunts: readonly Hunt[] = [];
  let pendingHunts = new Set<Hunt>();

  function replaceHunts(hunts: readonly Hunt[]): void {
    const versions = new Set(hunts.map(getTrackVersion));
    for (const [version, tiles] of tilesByVersion) {
      if (versions.has(version)) continue;
      pyramid.removeTiles(tiles);
      tilesByVersion.delete(version);
    }
    const newHunts = hunts.filter((hunt) => !tilesByVersion.has(getTrackVersion(hunt)));
    pendingHunts = new Set(sortByTime(newHunts, ({ startedAt }) => startedAt, 'newestFirst'));
    currentHunts = hunts;
  }

  async function reportFill({ bbox, signal, onFill }: FillRequest): Promise<void> {
    const polygons = await pyramid.queryPolygons(bbox, yieldToUi);
    if (!signal.aborted) onFill(polygons);
  }

  return async (request) => {
    const { hunts, bbox, signal } = request;
    if (hunts !== currentHunts) replaceHunts(hunts);
    const nearbyHunts = [...pendingHunts].filter(
      (hunt) => hunt.bbox && doBoundingBoxesIntersect(hunt.bbox, bbox),
    );
    let nextReportIndex = PARTIAL_FILL_FACTOR;
    for (const [index, hunt] of nearbyHunts.entries()) {
      if (index === nextReportIndex) {
        await reportFill(request);
        nextReportIndex *= PARTIAL_FILL_FACTOR;
      }
      const tiles =
        tilesByHunt.get(hunt) ?? (await rasterizeTrack(hunt.simplifiedTrack, yieldToUi));
      tilesByHunt.set(hunt, tiles);
      if (signal.aborted) return;
      pyramid.addTiles(tiles);
      tilesByVersion.set(getTrackVersion(hunt), tiles);
      pendingHunts.delete(hunt);
    }
    await reportFill(request);
  };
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
