import { FEEDBACK_LIMITS, type Diagnostics, type ErrorSummary } from '@furrow/core';

import type { Device } from '../../adapters/device/device';
import type { ErrorLog, ErrorLogEntry } from '../diagnostics/errorLog';

const ERROR_TYPE_PATTERN = /^[A-Za-z]{0,40}(Error|Exception)\b/;
const HTTP_STATUS_PATTERN = /^ApiError: \S+ answered ([1-5]\d\d):/;

/**
 * Omits the message. It can quote a coordinate, an encoded trail or a site name, and no filter
 * recognizes all of those.
 */
function summarizeError({ loggedAt, operation, message }: ErrorLogEntry): ErrorSummary {
  const statusText = HTTP_STATUS_PATTERN.exec(message)?.[1];
  return {
    loggedAt,
    operation: operation.replace(/[^A-Za-z]/g, ''),
    errorType: ERROR_TYPE_PATTERN.exec(message)?.[0] ?? 'Unknown',
    httpStatus: statusText ? Number(statusText) : null,
  };
}

export function buildDiagnostics(device: Device, errorLog: ErrorLog): Diagnostics {
  const recentErrors = errorLog.getEntries().slice(-FEEDBACK_LIMITS.errorCount).map(summarizeError);
  return { ...device.getDeviceInfo(), recentErrors };
}
