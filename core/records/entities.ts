import { z } from 'zod';

import { timestampSchema } from './fields';
import { findPayloadSchema } from './find';
import { flagPayloadSchema } from './flag';
import { huntPayloadSchema } from './hunt';
import { overlayPayloadSchema } from './overlay';
import { permissionPayloadSchema } from './permission';
import { preferencesPayloadSchema } from './preferences';
import { sitePayloadSchema } from './site';

interface PayloadByEntity {
  hunt: z.infer<typeof huntPayloadSchema>;
  find: z.infer<typeof findPayloadSchema>;
  flag: z.infer<typeof flagPayloadSchema>;
  overlay: z.infer<typeof overlayPayloadSchema>;
  permission: z.infer<typeof permissionPayloadSchema>;
  preferences: z.infer<typeof preferencesPayloadSchema>;
  site: z.infer<typeof sitePayloadSchema>;
}

export type Entity = keyof PayloadByEntity;
export type Payload<E extends Entity> = PayloadByEntity[E];
export type EntityRecord<E extends Entity> = Payload<E> & { id: string; updatedAt: string };

export type Hunt = EntityRecord<'hunt'>;
export type Find = EntityRecord<'find'>;
export type Flag = EntityRecord<'flag'>;
export type Permission = EntityRecord<'permission'>;
export type Site = EntityRecord<'site'>;

/** When each part of a record was last edited, in the compact form of `sync/fieldTimes.ts`. */
type FieldTimes = Record<string, number>;

/** A record whose entity and payload are not validated, and can be those of another release. */
export type RawRecord = z.infer<typeof rawRecordSchema>;

/** A record as it is stored and synced. A tombstone has a `deletedAt` and a null `payload`. */
export interface SyncRecordOf<E extends Entity> extends RawRecord {
  entity: E;
  payload: Payload<E> | null;
}

export type SyncRecord<E extends Entity = Entity> = { [K in E]: SyncRecordOf<K> }[E];

const MAX_FIELD_TIME_COUNT = 200;
const MAX_FIELD_TIME_MS = Date.UTC(2200, 0);

/** A predicate reports one issue, whereas `z.record` reports one for each invalid entry. */
function isFieldTimes(value: unknown): boolean {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return false;
  const times = Object.values(value);
  return (
    times.length <= MAX_FIELD_TIME_COUNT &&
    times.every((timeMs) => Number.isInteger(timeMs) && Math.abs(timeMs) < MAX_FIELD_TIME_MS)
  );
}

const versionSchema = z.object({
  id: z.uuid(),
  /** The time of the latest edit of any field. */
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
  /** Absent when every field has the time `updatedAt`. */
  fieldTimes: z.custom<FieldTimes>(isFieldTimes, 'Expected epoch milliseconds by name').optional(),
});

export const rawRecordSchema = versionSchema.extend({
  entity: z.string(),
  payload: z.record(z.string(), z.unknown()).nullable(),
});

export const PAYLOAD_SCHEMAS: Record<Entity, z.ZodObject> = {
  hunt: huntPayloadSchema,
  find: findPayloadSchema,
  flag: flagPayloadSchema,
  overlay: overlayPayloadSchema,
  permission: permissionPayloadSchema,
  preferences: preferencesPayloadSchema,
  site: sitePayloadSchema,
};

export function isEntity(name: string): name is Entity {
  return Object.hasOwn(PAYLOAD_SCHEMAS, name);
}

export const syncRecordSchema: z.ZodType<SyncRecord> = z
  .discriminatedUnion('entity', [
    versionSchema.extend({ entity: z.literal('hunt'), payload: huntPayloadSchema.nullable() }),
    versionSchema.extend({ entity: z.literal('find'), payload: findPayloadSchema.nullable() }),
    versionSchema.extend({ entity: z.literal('flag'), payload: flagPayloadSchema.nullable() }),
    versionSchema.extend({
      entity: z.literal('overlay'),
      payload: overlayPayloadSchema.nullable(),
    }),
    versionSchema.extend({
      entity: z.literal('permission'),
      payload: permissionPayloadSchema.nullable(),
    }),
    versionSchema.extend({
      entity: z.literal('preferences'),
      payload: preferencesPayloadSchema.nullable(),
    }),
    versionSchema.extend({ entity: z.literal('site'), payload: sitePayloadSchema.nullable() }),
  ])
  .refine(({ deletedAt, payload }) => (deletedAt === null) !== (payload === null), {
    message: 'Expected exactly one of deletedAt and payload to be null',
  });

/** An `id` is unique only within its entity. */
export function getRecordKey({ entity, id }: { entity: string | null; id: string | null }): string {
  return `${entity}/${id}`;
}
