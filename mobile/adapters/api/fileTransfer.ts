export interface HttpRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `sentByteCount` is the total that was handed to the operating system so far. */
  onUploadProgress: (sentByteCount: number) => void;
  onDownloadProgress: () => void;
}

export interface HttpResponse {
  status: number;
  body: string;
}

/** A response body in the cache directory. */
export interface DownloadedFile {
  uri: string;
  sha256: ArrayBuffer;
  deleteFile(): void;
}

/** Moves file contents over HTTP. Each `filePath` is a path in the `FileStore`. */
export interface FileTransfer {
  /** Resolves whatever the status, and rejects when no complete response arrives. */
  putFile(request: HttpRequest, filePath: string): Promise<HttpResponse>;
  /** Rejects unless a complete response with a 2xx status arrives. */
  getFile(request: HttpRequest): Promise<DownloadedFile>;
  computeSha256(filePath: string): Promise<ArrayBuffer>;
}
