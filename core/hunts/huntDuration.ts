import type { Hunt } from '../records/entities';
import { MS_PER_SECOND } from '../time';

const SECONDS_PER_MINUTE = 60;

type HuntTimes = Pick<Hunt, 'startedAt' | 'endedAt' | 'pausedSeconds'>;

interface DurationParts {
  totalSeconds: number;
  activeSeconds: number;
  idleSeconds: number;
  /** Drives and losses of signal. */
  unrecordedSeconds: number;
}

/** From start to end without pauses, as on the live timer. Zero for an unfinished hunt. */
export function getDurationSeconds({ startedAt, endedAt, pausedSeconds }: HuntTimes): number {
  const spanMs = Date.parse(endedAt ?? startedAt) - Date.parse(startedAt);
  return Math.max(0, Math.round(spanMs / MS_PER_SECOND) - pausedSeconds);
}

/** For display: from one minute on, each part is in whole minutes, and they add up to the total. */
export function getDurationParts(
  hunt: HuntTimes & Pick<Hunt, 'activeSeconds' | 'idleSeconds'>,
): DurationParts {
  const durationSeconds = getDurationSeconds(hunt);
  const unitSeconds = durationSeconds < SECONDS_PER_MINUTE ? 1 : SECONDS_PER_MINUTE;
  const totalSeconds = Math.floor(durationSeconds / unitSeconds) * unitSeconds;
  const roundToUnit = (seconds: number): number =>
    Math.min(totalSeconds, Math.round(seconds / unitSeconds) * unitSeconds);

  const activeSeconds = roundToUnit(hunt.activeSeconds);
  const recordedSeconds = roundToUnit(hunt.activeSeconds + hunt.idleSeconds);
  return {
    totalSeconds,
    activeSeconds,
    idleSeconds: recordedSeconds - activeSeconds,
    unrecordedSeconds: totalSeconds - recordedSeconds,
  };
}
