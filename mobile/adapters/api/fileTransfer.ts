export interface HttpRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  body: string;
}

/**
 * Moves file contents over HTTP. Both methods resolve whatever the status, and reject when no
 * complete response arrives.
 */
export interface FileTransfer {
  /** `filePath` is a path in the `FileStore`. */
  putFile(request: HttpRequest, filePath: string): Promise<HttpResponse>;
  /** On success, `body` is the URI of a temporary file that holds the response. */
  getFile(request: HttpRequest): Promise<HttpResponse>;
}
