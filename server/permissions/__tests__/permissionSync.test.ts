import { MS_PER_DAY } from '@furrow/core';
import { describe, expect, test } from 'vitest';

import { buildPermissionRecord, createRequest } from '../../test-utils/permissions';
import { buildEdit } from '../../test-utils/records';
import { setUpTestServer } from '../../test-utils/setUpTestServer';
import { createUserClient } from '../../test-utils/testClient';

const { server } = await setUpTestServer();
/** Later than anything that the server writes. */
const FAR_FUTURE_OFFSET_MS = 20_000 * MS_PER_DAY;
const FORGED_ANSWER = {
  status: 'granted',
  answer: 'granted',
  agreementType: 'signed',
  signatureName: 'Forged',
  respondedAt: '2100-01-02T10:00:00.000Z',
  shareToken: 'forged',
};

describe('a draft', () => {
  test('syncs while it is incomplete', async () => {
    const client = await createUserClient(server);
    const draft = buildPermissionRecord({ siteName: '', boundary: null, validTo: null });

    await client.pushRecords([draft]);

    expect(await client.getStoredRecords()).toEqual([draft]);
  });

  test('keeps the later of two edits', async () => {
    const client = await createUserClient(server);
    const draft = buildPermissionRecord();
    const laterEdit = buildEdit(draft, { siteName: 'Later' }, 2);

    await client.pushRecords([draft, laterEdit, buildEdit(draft, { siteName: 'Earlier' }, 1)]);

    expect(await client.getStoredRecords()).toEqual([laterEdit]);
  });

  test('is rejected with an unknown time zone', async () => {
    const client = await createUserClient(server);

    const { rejectedRecords } = await client.pushRecords([
      buildPermissionRecord({ timeZone: 'Europe/Unknown' }),
    ]);

    expect(rejectedRecords).toMatchObject([{ message: 'Expected an IANA time zone as timeZone' }]);
  });
});

describe('a request', () => {
  test('answers the same link when it is repeated', async () => {
    const { sendRequest, shareUrl, record } = await createRequest(server);

    expect((await sendRequest()).body).toEqual({ shareUrl, record });
  });

  test('names what an incomplete draft lacks', async () => {
    const client = await createUserClient(server);
    const draft = buildPermissionRecord({ siteName: '', boundary: null });
    await client.pushRecords([draft]);

    const { body } = await client.http.post(`/permissions/${draft.id}/request`);

    expect(body.error).toEqual({
      code: 'invalid_request',
      message: 'siteName: missing; boundary: missing',
    });
  });

  test("does not find another user's permission", async () => {
    const { draft } = await createRequest(server);
    const otherClient = await createUserClient(server);

    expect((await otherClient.http.post(`/permissions/${draft.id}/request`)).status).toBe(404);
  });

  test('cannot reopen an answered link', async () => {
    const { submitAnswer, sendRequest } = await createRequest(server);
    await submitAnswer({ answer: 'declined' });

    expect((await sendRequest()).body.error.code).toBe('link_used');
  });
});

describe('a push', () => {
  test("stores an answer only as the user's own copy", async () => {
    const { client, record, getStoredPayload } = await createRequest(server);

    await client.pushRecords([buildEdit(record, FORGED_ANSWER)]);

    expect(await getStoredPayload()).toMatchObject({ agreementType: 'copy', shareToken: null });
  });

  test("of an answer is not displayed on the landowner's page", async () => {
    const { client, record, submitAnswer } = await createRequest(server);
    const { shareToken } = record.payload;
    await client.pushRecords([buildEdit(record, { ...FORGED_ANSWER, shareToken })]);

    expect((await submitAnswer({ signatureName: 'Forged' })).status).toBe(410);
  });

  test("of a later answer cannot replace the landowner's", async () => {
    const { client, record, submitAnswer, getStoredPayload } = await createRequest(server);
    await submitAnswer({ answer: 'declined' });

    await client.pushRecords([buildEdit(record, FORGED_ANSWER, FAR_FUTURE_OFFSET_MS)]);

    expect(await getStoredPayload()).toMatchObject({
      status: 'declined',
      signatureName: 'Farm Office',
    });
  });

  test.each([
    ['grant a request without an answer', { status: 'granted', agreementType: 'signed' }],
    ['change the terms of a request', { validTo: '2100-01-01' }],
    ['return a request to a draft', { status: 'draft', shareToken: null }],
  ])('cannot %s', async (_name, changes) => {
    const { client, record } = await createRequest(server);

    const { supersededRecords } = await client.pushRecords([buildEdit(record, changes)]);

    expect(supersededRecords).toEqual([record]);
  });

  test('of a stale offline edit cannot erase an answer', async () => {
    const { client, draft, submitAnswer, getStoredPayload } = await createRequest(server);
    await submitAnswer();

    await client.pushRecords([buildEdit(draft, { siteName: 'Edited' }, FAR_FUTURE_OFFSET_MS)]);

    expect(await getStoredPayload()).toMatchObject({
      status: 'granted',
      signatureName: 'Farm Office',
      siteName: 'Long Meadow',
    });
  });

  test('of an earlier revocation wins over an answer and keeps its signature', async () => {
    const { client, record, submitAnswer, getStoredPayload } = await createRequest(server);
    await submitAnswer();

    await client.pushRecords([buildEdit(record, { status: 'revoked' }, -MS_PER_DAY)]);

    expect(await getStoredPayload()).toMatchObject({
      status: 'revoked',
      answer: 'granted',
      signatureName: 'Farm Office',
    });
  });

  test('cannot undo a revocation', async () => {
    const { client, record, getStoredPayload } = await createRequest(server);
    await client.pushRecords([buildEdit(record, { status: 'revoked' })]);

    await client.pushRecords([buildEdit(record, {}, FAR_FUTURE_OFFSET_MS)]);

    expect((await getStoredPayload()).status).toBe('revoked');
  });
});
