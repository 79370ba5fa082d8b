import { API_LIMITS, type User } from '@furrow/core';
import pg, { type DatabaseError } from 'pg';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { applyPush, type PushResult } from './applyPush';
import { runRecordTransaction } from './recordTransaction';
import { validateRecords, type PushedRecord } from './validateRecords';

/** SQLSTATE classes 22 (data exception) and 23 (integrity constraint violation). */
const INVALID_DATA_CODE = /^2[23]/;

function isInvalidDataError(error: unknown): error is DatabaseError {
  return error instanceof pg.DatabaseError && INVALID_DATA_CODE.test(error.code ?? '');
}

/** A constraint violation does not say which row caused it, so a refused batch is bisected. */
async function storeRecords(
  dependencies: Dependencies,
  userId: string,
  records: readonly PushedRecord[],
  sessionToken: string | undefined,
): Promise<PushResult> {
  try {
    return await runRecordTransaction(dependencies, userId, (transaction) =>
      applyPush({ ...transaction, sessionToken }, dependencies.resourceLimits, records),
    );
  } catch (error) {
    if (!isInvalidDataError(error)) throw error;
    if (records.length <= 1) {
      dependencies.logger.warn({ err: error }, 'The database refused a validated record');
      const message = `The record violates ${error.constraint ?? 'the type of a column'}`;
      const violation = { code: 'invalid_record', field: null, message } as const;
      const rejectedRecords = records.map(({ entity, id }) => ({ entity, id, ...violation }));
      return { acceptedIds: [], supersededRecords: [], rejectedRecords };
    }
    const middleIndex = Math.floor(records.length / 2);
    const first = await storeRecords(
      dependencies,
      userId,
      records.slice(0, middleIndex),
      sessionToken,
    );
    const second = await storeRecords(
      dependencies,
      userId,
      records.slice(middleIndex),
      sessionToken,
    );
    return {
      acceptedIds: [...first.acceptedIds, ...second.acceptedIds],
      supersededRecords: [...first.supersededRecords, ...second.supersededRecords],
      rejectedRecords: [...first.rejectedRecords, ...second.rejectedRecords],
    };
  }
}

export async function pushRecords(
  dependencies: Dependencies,
  user: User,
  inputs: readonly unknown[],
  sessionToken?: string,
): Promise<PushResult> {
  if (inputs.length > API_LIMITS.pushRecordCount) {
    const message = `The limit is ${API_LIMITS.pushRecordCount} records, got ${inputs.length}`;
    throw new ApiError('too_many_records', message);
  }
  const { validRecords, rejectedRecords } = await validateRecords(inputs, user);
  const response = await storeRecords(dependencies, user.id, validRecords, sessionToken);
  return { ...response, rejectedRecords: [...rejectedRecords, ...response.rejectedRecords] };
}
