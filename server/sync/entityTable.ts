import type { Entity, Payload, SyncRecordOf } from '@furrow/core';
import type { PoolClient } from 'pg';

type ColumnType =
  | 'boolean'
  | 'date'
  | 'float8'
  | 'float8[]'
  | 'integer'
  | 'jsonb'
  | 'text'
  | 'text[]'
  | 'timestamptz'
  | 'uuid';

/** A version of a record that is not a tombstone. */
interface Version<E extends Entity> {
  updatedAt: string;
  payload: Payload<E>;
}

/** How one entity is stored, and the rules that are particular to it. */
export interface EntityTable<E extends Entity> {
  /** The table also has `user_id`, `id`, `updated_at` and `change_number`. */
  tableName: string;
  /** A field's column has the field's name in snake case. */
  columnTypes: Record<keyof Payload<E>, ColumnType>;
  /** Records of this entity are deleted with the record whose id is in `column`. */
  parent?: { entity: Entity; column: string };
  /** Returns why a client may not push `record`, or null when it may. */
  getRefusalReason?(record: SyncRecordOf<E>, userId: string): string | null;
  /**
   * Replaces last-write-wins, for example to keep fields that only the server writes. Returns the
   * version to store. The client is sent that version when it differs from `pushed`.
   */
  mergeVersions?(pushed: Version<E>, stored: Version<E> | null): Version<E>;
  /** Runs inside the transaction that has written `payloads`. */
  onWrite?(client: PoolClient, userId: string, payloads: Payload<E>[]): Promise<void>;
}
