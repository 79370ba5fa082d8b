import type { LocationFix } from '@furrow/core';
import { buildTrackEntries, completeTimes, readGeoDocument } from '@furrow/core/import';

/** When a track without usable times starts, unless it follows another track. */
const DEFAULT_START_MS = Date.UTC(2020, 0, 1, 9);
/** Long enough to end a segment. */
const TRACK_GAP_MS = 60_000;

const ignoreProgress = async (): Promise<void> => undefined;

/** The fixes of every track and route, timed as an import times them. Waypoints give none. */
export async function parseGpx(gpxText: string): Promise<LocationFix[]> {
  const { tracks, waypoints } = await readGeoDocument(gpxText, ignoreProgress);
  if (tracks.length + waypoints.length === 0)
    throw new Error('The file has no track points or waypoints');

  // A simulated recording can be dated in the future.
  const timedTracks = await Promise.all(
    tracks.map(({ points }) => completeTimes(points, Infinity, ignoreProgress)),
  );
  timedTracks.sort((first, second) => Number(second.isDated) - Number(first.isDated));
  const fixes: LocationFix[] = [];
  for (const { points, isDated } of timedTracks) {
    const shiftMs = isDated ? 0 : (fixes.at(-1)?.recordedAtMs ?? DEFAULT_START_MS) + TRACK_GAP_MS;
    for (const entry of await buildTrackEntries(points, shiftMs, ignoreProgress)) {
      if (entry.type !== 'fix') continue;
      const { type, ...fix } = entry;
      fixes.push(fix);
    }
  }
  return fixes;
}
