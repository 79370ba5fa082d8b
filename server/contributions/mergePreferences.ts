import { formatTimestamp, type Payload } from '@furrow/core';

interface PreferencesVersion {
  updatedAt: string;
  payload: Payload<'preferences'>;
}

/**
 * Last write wins, except that consent comes from the version with the higher `withdrawalCount`.
 * Otherwise a phone that missed a withdrawal would undo it by changing any other preference.
 */
export function mergePreferences(
  pushed: PreferencesVersion,
  stored: PreferencesVersion | null,
): PreferencesVersion {
  if (!stored) return pushed;
  const isPushedNewer = Date.parse(pushed.updatedAt) > Date.parse(stored.updatedAt);
  const [newer, older] = isPushedNewer ? [pushed, stored] : [stored, pushed];
  const { contributeAnonData, withdrawalCount } = older.payload;
  if (withdrawalCount <= newer.payload.withdrawalCount) return newer;

  return {
    updatedAt: formatTimestamp(Date.parse(newer.updatedAt) + 1),
    payload: { ...newer.payload, contributeAnonData, withdrawalCount },
  };
}
