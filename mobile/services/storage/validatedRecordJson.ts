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

export function serializeUnsignedRecord(stored: StoredRecord): string {
  return JSON.stringify({ ...stored, schemaSignature: undefined });
}

/**
 * Appends `schemaSignature`: `SCHEMA_SIGNATURE` plus the length of the text before that member. A
 * record with `unknownFields` gets none, because a later release may be able to read those.
 */
export function serializeValidatedRecord(stored: StoredRecord): string {
  const json = serializeUnsignedRecord(stored);
  if (stored.unknownFields) return json;
  const signedText = json.slice(0, -1);
  return `${signedText},"schemaSignature":${SCHEMA_SIGNATURE + signedText.length}}`;
}

/** Returns null unless `json` was written for the current fields and has kept its length. */
export function parseValidatedRecord(json: string): StoredRecord | null {
  try {
    const stored: StoredRecord & { schemaSignature?: number } = JSON.parse(json);
    const signedLength = json.lastIndexOf(',');
    const isSigned = stored.schemaSignature === SCHEMA_SIGNATURE + signedLength;
    const { entity, deletedAt, payload } = stored.record;
    // A value with a damaged `payload` name would otherwise load as a tombstone.
    const hasContent = Boolean(payload ?? deletedAt);
    return isSigned && hasContent && FIELDS_BY_ENTITY.has(entity) ? stored : null;
  } catch {
    return null;
  }
}
