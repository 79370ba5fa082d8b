import type { z } from 'zod';

export interface ApiRequest {
  /** The route on the server, starting with a slash. */
  path: string;
  sessionToken?: string;
  signal?: AbortSignal;
}

export interface JsonRequest<T> extends ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  query?: Record<string, string>;
  body?: unknown;
  /** `z.unknown()` for a response without content. */
  responseSchema: z.ZodType<T>;
}

export interface DownloadRequest extends ApiRequest {
  /** A path in the `FileStore`. */
  filePath: string;
}

export interface UploadRequest extends DownloadRequest {
  contentType: string;
}

/** Requests to the app's server. A request that fails rejects with an `ApiError`. */
export interface ApiClient {
  sendRequest<T>(request: JsonRequest<T>): Promise<T>;
  /** Sends the file as the body of a PUT. */
  uploadFile(request: UploadRequest): Promise<void>;
  /** Atomic: a file exists at `filePath` only once all of it has arrived. */
  downloadFile(request: DownloadRequest): Promise<void>;
}
