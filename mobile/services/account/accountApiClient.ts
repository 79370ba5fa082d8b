import { ApiError } from '@furrow/core';
import type { ServiceAdapters } from '../../adapters/adapters';
import type { ApiClient, ApiRequest } from '../../adapters/api/apiClient';

/**
 * Adds the session token to one account's requests, and aborts them with `closeSignal` unless they
 * bring their own signal. Calls `onUnauthorized` each time the token is missing or refused.
 */
export function createAccountApiClient(
  { apiClient, tokenStore }: Pick<ServiceAdapters, 'apiClient' | 'tokenStore'>,
  closeSignal: AbortSignal,
  onUnauthorized: (restorableUntil?: string) => void,
): ApiClient {
  async function sendAuthorized<Request extends ApiRequest, Result>(
    request: Request,
    send: (authorizedRequest: Request) => Promise<Result>,
  ): Promise<Result> {
    const sessionToken = await tokenStore.readToken();
    // An account closes before the next user's token is stored, so this check must follow the read.
    if (closeSignal.aborted) {
      throw new ApiError('aborted', `Cannot request ${request.path}: the account is closed`);
    }
    if (sessionToken === null) {
      onUnauthorized();
      throw new ApiError('unauthorized', `Cannot request ${request.path}: no session token`);
    }
    try {
      return await send({ ...request, sessionToken, signal: request.signal ?? closeSignal });
    } catch (error) {
      if (error instanceof ApiError && error.code === 'unauthorized') {
        // The refusal of a token that has since been replaced must not end the new session.
        const isCurrentToken = (await tokenStore.readToken()) === sessionToken;
        if (isCurrentToken && !closeSignal.aborted) onUnauthorized(error.details.restorableUntil);
      }
      throw error;
    }
  }

  return {
    sendRequest: (request) =>
      sendAuthorized(request, (authorized) => apiClient.sendRequest(authorized)),
    uploadFile: (request) =>
      sendAuthorized(request, (authorized) => apiClient.uploadFile(authorized)),
    downloadFile: (request) =>
      sendAuthorized(request, (authorized) => apiClient.downloadFile(authorized)),
  };
}
