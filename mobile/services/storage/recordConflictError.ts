import type { Entity } from '@furrow/core';

/** The record was deleted, or is a permission whose terms were frozen, usually by another phone. */
export class RecordConflictError extends Error {
  override readonly name = 'RecordConflictError';

  constructor(
    readonly reason: 'deleted' | 'frozen',
    readonly entity: Entity,
    message: string,
  ) {
    super(message);
  }
}
