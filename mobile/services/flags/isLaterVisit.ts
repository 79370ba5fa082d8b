import { hasPosition, isAtFlag, MS_PER_HOUR, type AccurateFix, type Flag } from '@furrow/core';

const MIN_VISIT_INTERVAL_MS = 12 * MS_PER_HOUR;

/** Whether `currentFix` shows that the user has returned to `flag`, even without starting a hunt. */
export function isLaterVisit(flag: Flag, currentFix: AccurateFix | null): boolean {
  if (!currentFix || !hasPosition(flag)) return false;
  const ageMs = currentFix.recordedAtMs - Date.parse(flag.createdAt);
  return ageMs > MIN_VISIT_INTERVAL_MS && isAtFlag(flag, currentFix, true);
}
