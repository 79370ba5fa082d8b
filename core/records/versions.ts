import { formatTimestamp } from './fields';

interface Versioned {
  updatedAt: string;
}

/** An `id` is unique only within its entity. */
export function getRecordKey({ entity, id }: { entity: string | null; id: string | null }): string {
  return `${entity}/${id}`;
}

/** The later of `nowMs` and 1 ms after `previous`, so an edit always wins over its predecessor. */
export function getNextUpdatedAt(previous: Versioned | undefined, nowMs = 0): string {
  return formatTimestamp(previous ? Math.max(nowMs, Date.parse(previous.updatedAt) + 1) : nowMs);
}

/** False for a tie. */
export function isNewerVersion(version: Versioned, other: Versioned): boolean {
  return Date.parse(version.updatedAt) > Date.parse(other.updatedAt);
}
