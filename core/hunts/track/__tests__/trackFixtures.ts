import { offsetPosition } from '../../../geo';

export const ORIGIN = { lat: 52, lon: -1.4 };

export function buildPosition(eastM, northM, origin = ORIGIN) {
  return offsetPosition(origin, { eastM, northM });
}

/** A fix every 3 s along straight lines between `[seconds, eastM, northM]` waypoints. */
export function buildEntries(waypoints, origin = ORIGIN) {
  const samples = [waypoints[0]];
  for (const [index, to] of waypoints.slice(1).entries()) {
    const from = waypoints[index];
    const stepCount = (to[0] - from[0]) / 3;
    for (let step = 1; step <= stepCount; step += 1) {
      samples.push(from.map((value, axis) => value + ((to[axis] - value) * step) / stepCount));
    }
  }
  return samples.map(([seconds, eastM, northM]) => ({
    type: 'fix',
    ...buildPosition(eastM, northM, origin),
    accuracyM: 4,
    recordedAtMs: Math.round(seconds * 1000),
  }));
}

export function buildEntriesPerSecond(durationSeconds, getPosition) {
  return Array.from({ length: durationSeconds + 1 }, (_, seconds) => ({
    type: 'fix',
    ...getPosition(seconds),
    accuracyM: 4,
    recordedAtMs: seconds * 1000,
  }));
}

/** A walk due north at 1 m/s, whose `northM` equals its time in seconds. */
export function buildWalk(startSeconds, endSeconds, eastM = 0) {
  return buildEntries([startSeconds, endSeconds].map((seconds) => [seconds, eastM, seconds]));
}

/** One minute of walking, five minutes of digging with 1 m of drift, one minute of walking. */
export function buildWalkWithDig() {
  return buildEntries([
    [0, 0, 0],
    [60, 0, 120],
    [360, 1, 120],
    [420, 1, 240],
  ]);
}
