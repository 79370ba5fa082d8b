import { splitIntoSegments, type TrackPoint } from './trackPoint';

const CHUNK_POINT_COUNT = 200;

/** A part of the live trail. Only the last chunk changes; the others keep their reference. */
export interface TrailChunk {
  index: number;
  /** Each segment has at least two points. */
  segments: TrackPoint[][];
}

interface TrailChunker {
  commitPoints(points: readonly TrackPoint[]): void;
  getChunks(tailPoints: readonly TrackPoint[]): TrailChunk[];
}

export function createTrailChunker(): TrailChunker {
  const fullChunks: TrailChunk[] = [];
  let openPoints: TrackPoint[] = [];

  function buildNextChunk(points: readonly TrackPoint[]): TrailChunk {
    const segments = splitIntoSegments(points).filter((segment) => segment.length >= 2);
    return { index: fullChunks.length, segments };
  }

  return {
    commitPoints(points) {
      for (const point of points) {
        openPoints.push(point);
        if (openPoints.length < CHUNK_POINT_COUNT) continue;
        fullChunks.push(buildNextChunk(openPoints));
        // Consecutive chunks share a point, so the line has no break.
        openPoints = [point];
      }
    },

    getChunks(tailPoints) {
      const openChunk = buildNextChunk([...openPoints, ...tailPoints]);
      return openChunk.segments.length > 0 ? [...fullChunks, openChunk] : [...fullChunks];
    },
  };
}
