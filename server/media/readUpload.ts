import type { MediaFormat } from '@furrow/core';
import type { Request } from 'express';

import { ApiError } from '../http/apiError';

function checkSize(byteCount: number, { contentType, maxBytes }: MediaFormat): void {
  if (byteCount > maxBytes) {
    throw new ApiError('payload_too_large', `The limit for ${contentType} is ${maxBytes} bytes`);
  }
}

function checkSignature(firstBytes: number[], { contentType, signature }: MediaFormat): void {
  if (!signature.every((byte, index) => firstBytes[index] === byte)) {
    throw new ApiError('unsupported_media_type', `The body is not a file of type ${contentType}`);
  }
}

async function* readChunks(request: Request, format: MediaFormat): AsyncIterable<Buffer> {
  // Destroying the request would close the connection before the error response is sent.
  const chunks: AsyncIterable<Buffer> = request.iterator({ destroyOnReturn: false });
  const firstBytes: number[] = [];
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    checkSize(byteCount, format);
    firstBytes.push(...chunk.subarray(0, format.signature.length - firstBytes.length));
    if (byteCount >= format.signature.length) checkSignature(firstBytes, format);
    yield chunk;
  }
  checkSignature(firstBytes, format);
}

/** 0 for a chunked body. */
export function getContentLength(request: Request): number {
  return Number(request.get('Content-Length') ?? 0);
}

/** Checks the headers at once. The returned body throws at the first chunk that breaks `format`. */
export function readUpload(request: Request, format: MediaFormat): AsyncIterable<Buffer> {
  if (!request.is(format.contentType)) {
    throw new ApiError('unsupported_media_type', `Expected Content-Type ${format.contentType}`);
  }
  checkSize(getContentLength(request), format);
  return readChunks(request, format);
}
