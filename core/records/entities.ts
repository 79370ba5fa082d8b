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

/** A record as it is stored and synced. A tombstone has a `deletedAt` and a null `payload`. */
export interface SyncRecordOf<E extends Entity> {
  entity: E;
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  payload: Payload<E> | null;
}

export type SyncRecord<E extends Entity = Entity> = { [K in E]: SyncRecordOf<K> }[E];

const versionSchema = z.object({
  id: z.uuid(),
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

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
