import { expect, test } from 'vitest';

import { createRequest } from '../../test-utils/permissions';
import { buildEdit } from '../../test-utils/records';
import { setUpTestServer } from '../../test-utils/setUpTestServer';

const { server, clock } = await setUpTestServer();

test('both requests of a double tap return the signed copy', async () => {
  const { submitAnswer } = await createRequest(server);

  const responses = await Promise.all([submitAnswer(), submitAnswer()]);

  for (const { text } of responses) expect(text).toContain('Farm Office');
});

test.each(['granted', 'declined'])('a reload returns the same %s copy', async (answer) => {
  const { submitAnswer, getStoredPayload } = await createRequest(server);
  const { text } = await submitAnswer({ answer }).expect(200);
  const expectedPayload = await getStoredPayload();
  clock.advanceBy(60_000);

  await submitAnswer({ answer }).expect(200, text);

  expect(await getStoredPayload()).toEqual(expectedPayload);
});

test.each([{ signatureName: 'Manor Farm' }, { signatureName: '' }, { answer: 'declined' }])(
  'a later answer with %o gets no copy',
  async (fields) => {
    const { submitAnswer } = await createRequest(server);
    await submitAnswer();

    const { text } = await submitAnswer(fields).expect(410);

    expect(text).not.toMatch(/Long Meadow|Farm/);
  },
);

test('a reload after a revocation gets no copy', async () => {
  const { client, record, submitAnswer } = await createRequest(server);
  await submitAnswer();

  await client.pushRecords([buildEdit(record, { status: 'revoked' })]);

  expect((await submitAnswer()).status).toBe(410);
});
