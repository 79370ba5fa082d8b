import type { SyncRecord } from '../records';
import { API_LIMITS } from './limits';

/** UTF-8 takes at most this many bytes for one UTF-16 code unit. */
const MAX_BYTES_PER_CODE_UNIT = 3;

/** Splits `records`, in order, into batches within the record count and body size of one push. */
export function splitIntoPushBatches(records: readonly SyncRecord[]): SyncRecord[][] {
  const batches: SyncRecord[][] = [];
  let batchBytes = 0;
  for (const record of records) {
    const recordBytes = JSON.stringify(record).length * MAX_BYTES_PER_CODE_UNIT;
    const batch = batches.at(-1);
    if (
      batch &&
      batch.length < API_LIMITS.pushRecordCount &&
      batchBytes + recordBytes <= API_LIMITS.pushBodyBytes
    ) {
      batch.push(record);
      batchBytes += recordBytes;
    } else {
      batches.push([record]);
      batchBytes = recordBytes;
    }
  }
  return batches;
}
