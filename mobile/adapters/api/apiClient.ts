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
  /** An earlier attempt can have lost only its response, so the server is asked first. */
  isRetry: boolean;
}

/** Requests to the app's server. A request that fails rejects with an `ApiError`. */
export interface ApiClient {
  sendRequest<T>(request: JsonRequest<T>): Promise<T>;
  /** Sends the file as the body of a PUT, and resolves once the server reports its checksum. */
  uploadFile(request: UploadRequest): Promise<void>;
  /** Atomic: a file exists at `filePath` only once it matches the server's checksum. */
  downloadFile(request: DownloadRequest): Promise<void>;
}
