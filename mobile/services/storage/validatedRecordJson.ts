import { PAYLOAD_SCHEMAS } from '@furrow/core';

import type { StoredRecord } from './storedRecord';

// Validating a record costs several times as much as `JSON.parse`. Each record is validated before
// it is written, so a launch validates only the values that lack the current `SCHEMA_SIGNATURE`.

const FIELDS_BY_ENTITY = new Map(
  Object.entries(PAYLOAD_SCHEMAS).map(([entity, { shape }]) => [entity, Object.keys(shape)]),
);

/** A 32-bit hash of the names of all entities and their fields. */
const SCHEMA_SIGNATURE = [...JSON.stringify([...FIELDS_BY_ENTITY])].reduce(
  (hash, character) => (hash * 31 + character.charCodeAt(0)) % 2 ** 32,
  0,
);

/** A record with `unknownFields` gets no signature, because a later release may read those. */
export function serializeValidatedRecord(stored: StoredRecord): string {
  const schemaSignature = stored.unknownFields ? undefined : SCHEMA_SIGNATURE;
  return JSON.stringify({ ...stored, schemaSignature });
}

/** Returns null unless `json` has the current signature and its entity's number of fields. */
export function parseValidatedRecord(json: string): StoredRecord | null {
  try {
    const stored: StoredRecord & { schemaSignature?: number } = JSON.parse(json);
    if (stored.schemaSignature !== SCHEMA_SIGNATURE) return null;
    const { entity, payload } = stored.record;
    const fields = FIELDS_BY_ENTITY.get(entity);
    if (!fields) return null;
    return payload === null || Object.keys(payload).length === fields.length ? stored : null;
  } catch {
    return null;
  }
}
