import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

import { buildPermissionPayload } from '../../core/permissions/__tests__/permissionFixtures';
import { createUserClient } from './testClient';

export function buildPermissionRecord(overrides = {}) {
  const payload = buildPermissionPayload(overrides);
  return {
    entity: 'permission',
    id: randomUUID(),
    updatedAt: payload.createdAt,
    deletedAt: null,
    payload,
  };
}

/** A new user whose only record is a requested permission. */
export async function createRequest(server, overrides = {}) {
  const client = await createUserClient(server);
  const draft = buildPermissionRecord(overrides);
  await client.pushRecords([draft]);
  const sendRequest = () => client.http.post(`/permissions/${draft.id}/request`);
  const { shareUrl, record } = (await sendRequest().expect(200)).body;

  return {
    client,
    draft,
    record,
    shareUrl,
    sendRequest,
    getPage: () => supertest(shareUrl).get(''),
    submitAnswer: (fields = {}) =>
      supertest(shareUrl)
        .post('')
        .type('form')
        .send({ answer: 'granted', signatureName: 'Farm Office', ...fields }),
    getStoredPayload: async () => (await client.getStoredRecords())[0].payload,
  };
}
