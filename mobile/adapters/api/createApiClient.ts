import {
  ApiError,
  errorResponseSchema,
  hasApiErrorCode,
  mediaChecksumSchema,
  parseJson,
  type ApiFailureCode,
} from '@furrow/core';
import axios from 'axios';
import type { z } from 'zod';

import type { FileStore } from '../fileStore/fileStore';
import type { ApiClient, ApiRequest, JsonRequest } from './apiClient';
import type { FileTransfer, HttpResponse } from './fileTransfer';
import { runHttpRequest, type ServerSettings } from './runHttpRequest';

/**
 * For a response without the API's error body, which comes from a proxy. A proxy's 401 or 404 says
 * nothing about the session or the resource, so both are `invalid_response`.
 */
const CODE_BY_PROXY_STATUS: Record<number, ApiFailureCode> = {
  413: 'payload_too_large',
  429: 'rate_limited',
  502: 'unavailable',
  503: 'unavailable',
};

interface ApiClientOptions extends ServerSettings {
  fileStore: FileStore;
  fileTransfer: FileTransfer;
}

function parseRefusal(path: string, { status, body }: HttpResponse): ApiError {
  const { code, message, ...details } = parseJson(body, errorResponseSchema)?.error ?? {
    code: CODE_BY_PROXY_STATUS[status] ?? 'invalid_response',
    message: 'no error body',
  };
  return new ApiError(code, `${path} answered ${status}: ${message}`, details);
}

function parseResponse<T>(path: string, response: HttpResponse, schema: z.ZodType<T>): T {
  if (response.status >= 300) throw parseRefusal(path, response);
  try {
    return schema.parse(response.status === 204 ? undefined : JSON.parse(response.body));
  } catch (error) {
    throw new ApiError('invalid_response', `${path} answered an invalid body: ${String(error)}`);
  }
}

function formatHex(buffer: ArrayBuffer): string {
  return Array.from(new Uint8Array(buffer), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

function createChecksumError(path: string, actual: string, expected: string): ApiError {
  return new ApiError('invalid_response', `${path} has SHA-256 ${actual}, expected ${expected}`);
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { fileStore, fileTransfer } = options;
  const httpClient = axios.create({ responseType: 'text', validateStatus: null });

  async function sendRequest<T>(request: JsonRequest<T>): Promise<T> {
    const { status, data } = await runHttpRequest(options, request, (httpRequest) =>
      httpClient.request<string>({
        ...httpRequest,
        method: request.method,
        params: request.query,
        data: request.body,
        onUploadProgress: ({ loaded }) => httpRequest.onUploadProgress(loaded),
      }),
    );
    return parseResponse(request.path, { status, body: data }, request.responseSchema);
  }

  async function fetchSha256(request: ApiRequest): Promise<string> {
    const { sha256 } = await sendRequest({
      ...request,
      method: 'GET',
      path: `${request.path}/checksum`,
      responseSchema: mediaChecksumSchema,
    });
    return sha256;
  }

  async function isFileOnServer(request: ApiRequest, sha256: string): Promise<boolean> {
    try {
      return (await fetchSha256(request)) === sha256;
    } catch (error) {
      if (hasApiErrorCode(error, 'not_found')) return false;
      throw error;
    }
  }

  return {
    sendRequest,

    async uploadFile({ filePath, contentType, isRetry, ...request }) {
      const expectedSha256 = formatHex(await fileTransfer.computeSha256(filePath));
      if (isRetry && (await isFileOnServer(request, expectedSha256))) return;

      const response = await runHttpRequest(options, request, (httpRequest) => {
        const headers = { ...httpRequest.headers, 'Content-Type': contentType };
        return fileTransfer.putFile({ ...httpRequest, headers }, filePath);
      });
      const { sha256 } = parseResponse(request.path, response, mediaChecksumSchema);
      if (sha256 !== expectedSha256)
        throw createChecksumError(request.path, sha256, expectedSha256);
    },

    async downloadFile({ filePath, ...request }) {
      // A native download exposes neither headers nor an error body, so the checksum is requested
      // separately.
      const expectedSha256 = await fetchSha256(request);
      const file = await runHttpRequest(options, request, fileTransfer.getFile);
      const sha256 = formatHex(file.sha256);
      if (sha256 !== expectedSha256) {
        file.deleteFile();
        throw createChecksumError(request.path, sha256, expectedSha256);
      }
      await fileStore.importFile(file.uri, filePath);
    },
  };
}
