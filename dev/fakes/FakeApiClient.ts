import { ApiError } from '@furrow/core';
import type {
  ApiClient,
  ApiRequest,
  DownloadRequest,
  JsonRequest,
  UploadRequest,
} from '@furrow/mobile/adapters/api/apiClient';
import { createApiClient } from '@furrow/mobile/adapters/api/createApiClient';
import type { FileTransfer } from '@furrow/mobile/adapters/api/fileTransfer';
import type { Connectivity } from '@furrow/mobile/adapters/connectivity/connectivity';
import type { FileStore } from '@furrow/mobile/adapters/fileStore/fileStore';

type RequestHook = (request: ApiRequest) => unknown;

/** The real client behind a network that can be switched off, delayed or made to fail. */
export class FakeApiClient implements ApiClient {
  /** While this is null, every request fails as `offline`. */
  serverUrl: string | null = null;
  /** Awaited before a request is sent. Throwing fails that request. */
  beforeRequest: RequestHook = () => undefined;
  /** Awaited after the server has answered with success. Throwing loses that response. */
  afterResponse: RequestHook = () => undefined;

  constructor(
    private readonly connectivity: Connectivity,
    private readonly fileStore: FileStore,
    private readonly fileTransfer: FileTransfer,
  ) {}

  sendRequest<T>(request: JsonRequest<T>): Promise<T> {
    return this.forwardRequest(request, (client) => client.sendRequest(request));
  }

  uploadFile(request: UploadRequest): Promise<void> {
    return this.forwardRequest(request, (client) => client.uploadFile(request));
  }

  downloadFile(request: DownloadRequest): Promise<void> {
    return this.forwardRequest(request, (client) => client.downloadFile(request));
  }

  private async forwardRequest<T>(
    request: ApiRequest,
    send: (client: ApiClient) => Promise<T>,
  ): Promise<T> {
    const { serverUrl: baseUrl, fileStore, fileTransfer } = this;
    if (baseUrl === null || !(await this.connectivity.isOnline())) {
      throw new ApiError('offline', `${request.path} got no response: no network`);
    }
    await this.beforeRequest(request);
    const client = createApiClient({ baseUrl, appVersion: '0.0.0', fileStore, fileTransfer });
    const result = await send(client);
    await this.afterResponse(request);
    return result;
  }
}
