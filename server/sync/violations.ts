import type { RejectedRecord, RejectionCode } from '@furrow/core';
import type { z } from 'zod';

/** Why one record of a push is rejected. */
export type Violation = Pick<RejectedRecord, 'field' | 'message'> & { code: RejectionCode };

export function describeSchemaError({ issues: [issue] }: z.ZodError): Violation {
  return {
    code: issue?.code === 'too_big' ? 'limit_exceeded' : 'invalid_record',
    field: issue?.path.join('.') || null,
    message: issue?.message ?? 'Invalid record',
  };
}
