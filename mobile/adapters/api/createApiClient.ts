import {
  ApiError,
  APP_VERSION_HEADER,
  errorResponseSchema,
  parseJson,
  type ApiFailureCode,
} from '@furrow/core';
import axios from 'axios';

import type { FileStore } from '../fileStore/fileStore';
import type { ApiClient, ApiRequest } from './apiClient';
import type { FileTransfer, HttpRequest, HttpResponse } from './fileTransfer';

const JSON_TIMEOUT_MS = 30_000;
const FILE_TIMEOUT_MS = 180_000;

/** For a response without the API's error body. A failed download reports only its status. */
const CODE_BY_STATUS: Record<number, ApiFailureCode> = {
  401: 'unauthorized',
  404: 'not_found',
  413: 'payload_too_large',
  429: 'rate_limited',
  502: 'unavailable',
  503: 'unavailable',
};

interface ApiClientOptions {
  baseUrl: string;
  appVersion: string;
  fileStore: FileStore;
  fileTransfer: FileTransfer;
}

function parseRefusal(path: string, { status, body }: HttpResponse): ApiError {
  const { code, message, ...details } = parseJson(body, errorResponseSchema)?.error ?? {
    code: CODE_BY_STATUS[status] ?? 'invalid_response',
    message: 'no error body',
  };
  return new ApiError(code, `${path} answered ${status}: ${message}`, details);
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, appVersion, fileStore, fileTransfer } = options;
  const httpClient = axios.create({ responseType: 'text', validateStatus: null });

  /** Resolves to the body of a successful response. */
  async function runRequest(
    { path, sessionToken, signal }: ApiRequest,
    timeoutMs: number,
    send: (request: HttpRequest) => Promise<HttpResponse>,
  ): Promise<string> {
    const headers: HttpRequest['headers'] = { [APP_VERSION_HEADER]: appVersion };
    if (sessionToken) headers.Authorization = `Bearer ${sessionToken}`;

    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timeoutId = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();

    const response = await send({ url: `${baseUrl}${path}`, headers, signal: controller.signal })
      .catch((error: unknown) => {
        const code = signal?.aborted ? 'aborted' : 'offline';
        throw new ApiError(code, `${path} got no response: ${String(error)}`);
      })
      .finally(() => {
        clearTimeout(timeoutId);
        signal?.removeEventListener('abort', abortRequest);
      });
    if (response.status >= 300) throw parseRefusal(path, response);
    return response.body;
  }

  return {
    async sendRequest({ method, query, body, responseSchema, ...request }) {
      const text = await runRequest(request, JSON_TIMEOUT_MS, async (httpRequest) => {
        const config = { ...httpRequest, method, params: query, data: body };
        const { status, data } = await httpClient.request<string>(config);
        return { status, body: data };
      });
      try {
        return responseSchema.parse(text ? JSON.parse(text) : undefined);
      } catch (error) {
        const message = `${request.path} answered an invalid body: ${String(error)}`;
        throw new ApiError('invalid_response', message);
      }
    },

    async uploadFile({ filePath, contentType, ...request }) {
      await runRequest(request, FILE_TIMEOUT_MS, (httpRequest) => {
        const headers = { ...httpRequest.headers, 'Content-Type': contentType };
        return fileTransfer.putFile({ ...httpRequest, headers }, filePath);
      });
    },

    async downloadFile({ filePath, ...request }) {
      const temporaryUri = await runRequest(request, FILE_TIMEOUT_MS, fileTransfer.getFile);
      await fileStore.importFile(temporaryUri, filePath);
    },
  };
}
