import { getDistanceM } from '../../geo/distance';
import type { AccurateFix } from './locationFix';
import { isWalkingSpeed, MAX_FIX_INTERVAL_MS } from './stages/walkingLimits';

const MIN_CONFIRMATION_MS = 10_000;
/** The speed between two fixes that are closer in time than this is dominated by GPS noise. */
const SPEED_WINDOW_MS = 3000;

/** What decides whether the next fix is trustworthy. */
export interface FixHistory {
  /** The latest fixes that are known to lie on the user's path. */
  confirmedFixes: readonly AccurateFix[];
  /** Later fixes that are reachable on foot from each other, but not from `confirmedFixes`. */
  candidates: readonly AccurateFix[];
  /** True when `candidates` began with a jump. */
  isJumping: boolean;
}

export const EMPTY_FIX_HISTORY: FixHistory = {
  confirmedFixes: [],
  candidates: [],
  isJumping: false,
};

/**
 * `fix` must be newer than every fix in `history`. It is confirmed when it is reachable on foot from
 * `confirmedFixes`, or once it and the other `candidates` have agreed for `MIN_CONFIRMATION_MS`.
 */
export function addFixToHistory(history: FixHistory, fix: AccurateFix): FixHistory {
  const { confirmedFixes } = history;
  if (canExtendRun(confirmedFixes, fix)) {
    return { ...EMPTY_FIX_HISTORY, confirmedFixes: selectRecentFixes([...confirmedFixes, fix]) };
  }
  if (!canExtendRun(history.candidates, fix)) {
    return { confirmedFixes, candidates: [fix], isJumping: isJump(history, fix) };
  }

  const candidates = [...history.candidates, fix];
  const [firstCandidate = fix] = candidates;
  return fix.recordedAtMs - firstCandidate.recordedAtMs < MIN_CONFIRMATION_MS
    ? { ...history, candidates }
    : { ...EMPTY_FIX_HISTORY, confirmedFixes: candidates };
}

export function getNewestFix({ confirmedFixes, candidates }: FixHistory): AccurateFix | null {
  return candidates.at(-1) ?? confirmedFixes.at(-1) ?? null;
}

/** The newest fix that is confirmed, or that no recent fix contradicts. */
export function getTrustedFix(history: FixHistory): AccurateFix | null {
  return history.isJumping ? (history.confirmedFixes.at(-1) ?? null) : getNewestFix(history);
}

function isJump(history: FixHistory, fix: AccurateFix): boolean {
  const previousFix = getNewestFix(history);
  if (!previousFix) return false;
  const durationMs = fix.recordedAtMs - previousFix.recordedAtMs;
  if (durationMs > MAX_FIX_INTERVAL_MS) return false;
  const minDistanceM = getDistanceM(previousFix, fix) - fix.accuracyM;
  return history.isJumping || !isWalkingSpeed(minDistanceM, durationMs);
}

function selectRecentFixes(run: readonly AccurateFix[]): AccurateFix[] {
  const endMs = run.at(-1)?.recordedAtMs ?? 0;
  return run.filter(({ recordedAtMs }) => endMs - recordedAtMs < SPEED_WINDOW_MS);
}

function canExtendRun(run: readonly AccurateFix[], fix: AccurateFix): boolean {
  return selectRecentFixes(run).some((recentFix) => isReachable(recentFix, fix));
}

function isReachable(from: AccurateFix, to: AccurateFix): boolean {
  const durationMs = to.recordedAtMs - from.recordedAtMs;
  return durationMs <= MAX_FIX_INTERVAL_MS && isWalkingSpeed(getDistanceM(from, to), durationMs);
}
