import type { Session, SyncRecord } from '@furrow/core';
import supertest from 'supertest';

import type { DevServer } from '../../dev/server/startDevServer';

export const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 0xff, 0xd9]);

export function createClient(url: string, session: Session) {
  const http = supertest.agent(url).auth(session.sessionToken, { type: 'bearer' });
  const pullRecords = async (since?: string) =>
    (await http.get('/sync/pull').query({ formatVersion: 2, since }).expect(200)).body;

  return {
    session,
    user: session.user,
    http,
    pullRecords,
    pushRecords: async (records: unknown[]) =>
      (await http.post('/sync/push').send({ formatVersion: 2, records }).expect(200)).body,
    getStoredRecords: async (): Promise<SyncRecord[]> => (await pullRecords()).records,
    uploadPhoto: (key: string, bytes: Buffer = JPEG_BYTES) =>
      http.put(`/media/${key}`).type('image/jpeg').send(bytes),
  };
}

export async function createUserClient(server: DevServer, email?: string) {
  return createClient(server.url, await server.createSession(email));
}
