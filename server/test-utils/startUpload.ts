import { request } from 'node:http';

import type { Session } from '@furrow/core';

import { JPEG_BYTES } from './testClient';

/** Sends the first bytes of a photo. `status` resolves to null when the connection is lost. */
export function startUpload(url: string, session: Session, key: string, headers = {}) {
  const upload = request(`${url}/media/${key}`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${session.sessionToken}`,
      'Content-Type': 'image/jpeg',
      ...headers,
    },
  });
  const status = new Promise((resolve) => {
    upload.on('response', (response) => resolve(response.resume().statusCode));
    upload.on('error', () => resolve(null));
  });
  upload.write(JPEG_BYTES);
  return { upload, status };
}
