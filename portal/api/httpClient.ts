import { ApiError, errorResponseSchema } from '@furrow/core';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import { useSessionStore } from '../store/sessionStore';

const TIMEOUT_MS = 30_000;

/** For a response without the API's error body: that of a proxy, or of a request for a file. */
const CODE_BY_STATUS: Record<number, ApiError['code']> = {
  401: 'unauthorized',
  403: 'pro_required',
  404: 'not_found',
  413: 'payload_too_large',
};

const httpClient = axios.create({ timeout: TIMEOUT_MS, validateStatus: null });

function parseRefusal({ status, data, config }: AxiosResponse<unknown>): ApiError {
  const code = errorResponseSchema.safeParse(data).data?.error.code ?? CODE_BY_STATUS[status];
  return new ApiError(code ?? 'invalid_response', `${config.url} answered ${status}`);
}

/** Sends the session token if there is one. A failed request rejects with an `ApiError`. */
export async function sendRequest<T>(
  config: AxiosRequestConfig,
  responseSchema: z.ZodType<T>,
): Promise<T> {
  const sessionToken = useSessionStore.getState().session?.sessionToken ?? null;
  const headers = { ...config.headers, Authorization: sessionToken && `Bearer ${sessionToken}` };
  const response = await httpClient
    .request<unknown>({ ...config, headers })
    .catch((error: unknown) => {
      const code = axios.isCancel(error) ? 'aborted' : 'offline';
      throw new ApiError(code, `${config.url} got no response: ${String(error)}`);
    });
  if (response.status === 401) useSessionStore.setState({ refusedToken: sessionToken });
  if (response.status >= 300) throw parseRefusal(response);
  return responseSchema.parse(response.data);
}
