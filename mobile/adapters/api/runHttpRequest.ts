import { ApiError, APP_VERSION_HEADER } from '@furrow/core';

import type { ApiRequest } from './apiClient';
import type { HttpRequest } from './fileTransfer';

const INACTIVITY_TIMEOUT_MS = 30_000;
const MAX_SEND_BUFFER_BYTES = 1024 * 1024;
/** 24 kbit/s. */
const MIN_BYTES_PER_MS = 3;

export interface ServerSettings {
  baseUrl: string;
  appVersion: string;
}

/**
 * Upload progress counts bytes as they enter the socket's send buffer, and no event reports them
 * leaving it, so the timeout includes the time to drain that buffer at `MIN_BYTES_PER_MS`.
 */
function getUploadTimeoutMs(sentByteCount: number): number {
  return INACTIVITY_TIMEOUT_MS + Math.min(sentByteCount, MAX_SEND_BUFFER_BYTES) / MIN_BYTES_PER_MS;
}

/** Runs `send` for as long as it reports progress. Rejects with `offline` or `aborted`. */
export async function runHttpRequest<T>(
  { baseUrl, appVersion }: ServerSettings,
  { path, sessionToken, signal }: ApiRequest,
  send: (request: HttpRequest) => Promise<T>,
): Promise<T> {
  if (signal?.aborted) throw new ApiError('aborted', `${path} was aborted before it was sent`);
  const headers: HttpRequest['headers'] = { [APP_VERSION_HEADER]: appVersion };
  if (sessionToken) headers.Authorization = `Bearer ${sessionToken}`;

  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  signal?.addEventListener('abort', abortRequest);
  let timeoutId = setTimeout(abortRequest, INACTIVITY_TIMEOUT_MS);
  let isSettled = false;

  function restartTimeout(timeoutMs: number): void {
    // axios throttles progress events, so one can follow the response.
    if (isSettled) return;
    clearTimeout(timeoutId);
    timeoutId = setTimeout(abortRequest, timeoutMs);
  }

  try {
    return await new Promise<T>((resolve, reject) => {
      // Android's download task never settles when it is cancelled between two reads.
      controller.signal.addEventListener('abort', () => reject(new Error('Timeout or abort')));
      send({
        url: `${baseUrl}${path}`,
        headers,
        signal: controller.signal,
        onUploadProgress: (sentByteCount) => restartTimeout(getUploadTimeoutMs(sentByteCount)),
        onDownloadProgress: () => restartTimeout(INACTIVITY_TIMEOUT_MS),
      }).then(resolve, reject);
    });
  } catch (error) {
    const code = signal?.aborted ? 'aborted' : 'offline';
    throw new ApiError(code, `${path} got no response: ${String(error)}`);
  } finally {
    isSettled = true;
    clearTimeout(timeoutId);
    signal?.removeEventListener('abort', abortRequest);
  }
}
