import {
  ApiError,
  MAX_OVERLAY_UPLOAD_BYTES,
  OVERLAY_UPLOAD_CONTENT_TYPE,
  overlayListSchema,
  overlaySchema,
  overlayUploadSchema,
  type OverlayChanges,
  type OverlayInput,
  type OverlayUpload,
} from '@furrow/core';
import { queryOptions } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import { sendRequest } from './httpClient';
import { queryClient } from './queryClient';

const FILE_TIMEOUT_MS = 600_000;

export const overlaysQuery = queryOptions({
  queryKey: ['overlays'],
  queryFn: async () => (await sendRequest({ url: '/overlays' }, overlayListSchema)).overlays,
});

export function fetchImage(collection: 'images' | 'thumbnails', imageKey: string): Promise<Blob> {
  const url = `/overlays/${collection}/${imageKey}`;
  return sendRequest({ url, responseType: 'blob', timeout: FILE_TIMEOUT_MS }, z.instanceof(Blob));
}

export async function uploadImage(
  file: File,
  options: Pick<AxiosRequestConfig, 'signal' | 'onUploadProgress'>,
): Promise<OverlayUpload> {
  if (file.size > MAX_OVERLAY_UPLOAD_BYTES) {
    const message = `The limit is ${MAX_OVERLAY_UPLOAD_BYTES} bytes, got ${file.size}`;
    throw new ApiError('payload_too_large', message);
  }
  return sendRequest(
    {
      ...options,
      method: 'POST',
      url: '/overlays/images',
      headers: { 'Content-Type': OVERLAY_UPLOAD_CONTENT_TYPE },
      data: file,
      timeout: FILE_TIMEOUT_MS,
    },
    overlayUploadSchema,
  );
}

export async function createOverlay(id: string, input: OverlayInput): Promise<void> {
  await sendRequest({ method: 'PUT', url: `/overlays/${id}`, data: input }, overlaySchema);
  queryClient.removeQueries(overlaysQuery);
}

export async function updateOverlay(id: string, changes: OverlayChanges): Promise<void> {
  await sendRequest({ method: 'PATCH', url: `/overlays/${id}`, data: changes }, overlaySchema);
  queryClient.removeQueries(overlaysQuery);
}

export async function deleteOverlay(id: string): Promise<void> {
  await sendRequest({ method: 'DELETE', url: `/overlays/${id}` }, z.unknown());
  queryClient.setQueryData(overlaysQuery.queryKey, (overlays) =>
    overlays?.filter((overlay) => overlay.id !== id),
  );
}
