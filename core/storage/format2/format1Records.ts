import { z } from 'zod';

import { sortByTime } from '../../time/sortByTime';

// The fields of format 1 that the migration reads. They import nothing from `records`, whose
// schemas describe the latest format.

export const format1HuntSchema = z.object({
  id: z.uuid(),
  siteName: z.string().nullable(),
  permissionId: z.string().nullable(),
  startedAt: z.iso.datetime(),
  utcOffsetMinutes: z.int(),
});

export const format1FindSchema = z.object({
  id: z.uuid(),
  huntId: z.string().nullable(),
  complianceStatus: z.string(),
});

export const format1FlagSchema = z.object({
  id: z.uuid(),
  huntId: z.string().nullable(),
  createdAt: z.iso.datetime(),
  /** True for a flag from the watch that format 1 kept outside its records, and never synced. */
  isUnplaced: z.boolean().optional(),
});
export type Format1Flag = z.infer<typeof format1FlagSchema>;

export const format1PermissionSchema = z.object({
  id: z.uuid(),
  siteName: z.string(),
  boundary: z.unknown(),
  answer: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type Format1Permission = z.infer<typeof format1PermissionSchema>;

/** The records of one user, without tombstones. */
export interface Format1Account {
  userId: string;
  /** The user's `region` preference. */
  region: string | null;
  hunts: z.infer<typeof format1HuntSchema>[];
  finds: z.infer<typeof format1FindSchema>[];
  flags: Format1Flag[];
  permissions: Format1Permission[];
}

/** Oldest first. Ties are ordered by `id`, so the result does not depend on the input's order. */
export function sortFormat1Records<T extends { id: string }>(
  records: readonly T[],
  getTimestamp: (record: T) => string,
): T[] {
  const recordsInIdOrder = [...records].sort((first, second) => (first.id < second.id ? -1 : 1));
  return sortByTime(recordsInIdOrder, getTimestamp);
}
