import type { Entity, Payload, RawRecord, User } from '@furrow/core';
import type { PoolClient } from 'pg';

import type { Violation } from './violations';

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

/** How one entity is stored, and the rules that are particular to it. */
export interface EntityTable<E extends Entity> {
  /** The table also has `user_id`, `id`, `updated_at`, `field_times` and `change_number`. */
  tableName: string;
  /** A field's column has the field's name in snake case. */
  columnTypes: Record<keyof Payload<E>, ColumnType>;
  /** Returns the rule that `user` breaks by pushing `record`, or null. */
  findViolation?(record: RawRecord, user: User): Violation | null;
  /** Returns a pushed payload without the values that only the server may write. */
  resetServerFields?: (payload: Record<string, unknown>) => Record<string, unknown>;
  /** Runs inside the transaction that has written `payloads`. */
  onWrite?(client: PoolClient, userId: string, payloads: Payload<E>[]): Promise<void>;
}
