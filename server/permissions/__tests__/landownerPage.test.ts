import supertest from 'supertest';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { buildFields } from '../../../core/permissions/__tests__/permissionFixtures';
import { createRequest } from '../../test-utils/permissions';
import { buildEdit, buildTombstone } from '../../test-utils/records';
import { setUpTestServer } from '../../test-utils/setUpTestServer';

const { server, clock, logLines } = await setUpTestServer();
const MARKUP = '"><script>alert(1)</script>';
const ESCAPED_MARKUP = '&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt;';

function setClock(timestamp) {
  clock.advanceBy(Date.parse(timestamp) - clock.getNowMs());
}

beforeEach(() => setClock('2027-06-01T12:00Z'));

describe('an open link', () => {
  test.each([
    'Sample Detectorist',
    'Long Meadow',
    '2 ha',
    '52.63045, 1.29848',
    '30 September 2099',
    'Fill every hole.',
  ])('shows %s', async (expectedText) => {
    const { getPage } = await createRequest(server);

    expect((await getPage()).text).toContain(expectedText);
  });

  test.each([
    'https://www.google.com/maps/search/?api=1&amp;query=52.63045,1.29848',
    'https://maps.apple.com/?ll=52.63045,1.29848',
  ])('links to the field at %s', async (expectedUrl) => {
    const { getPage } = await createRequest(server);

    expect((await getPage()).text).toContain(`href="${expectedUrl}`);
  });

  test('links to each of several fields', async () => {
    const { getPage } = await createRequest(server, { boundary: buildFields([0, 200]) });

    expect((await getPage()).text.match(/query=[^"]+/g)).toEqual([
      'query=52.63045,1.29774',
      'query=52.63045,1.30069',
    ]);
  });

  test('says that a request without a last day runs until further notice', async () => {
    const { getPage } = await createRequest(server, { validTo: null });

    expect((await getPage()).text).toContain('Until further notice');
  });

  test('changes nothing on a GET', async () => {
    const { client, getPage } = await createRequest(server);
    const expectedPull = await client.pullRecords();

    await getPage().query({ answer: 'granted', signatureName: 'Scanner' }).expect(200);

    expect(await client.pullRecords()).toEqual(expectedPull);
  });

  test('is not cached or indexed and sends no referrer', async () => {
    const { getPage } = await createRequest(server);

    expect((await getPage()).headers).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
    });
  });

  test('has no script and loads nothing from another origin', async () => {
    const { getPage } = await createRequest(server);

    expect((await getPage()).text).not.toMatch(/<script|(<link[^>]*href|src|action)="[^"]*\/\//);
  });

  test('keeps its token out of the logs', async () => {
    const { record, getPage, submitAnswer } = await createRequest(server);

    await getPage();
    await submitAnswer();

    expect(logLines.join()).toContain('/p/:shareToken');
    expect(logLines.join()).not.toContain(record.payload.shareToken);
  });
});

describe('markup stays text', () => {
  test.each(['requesterName', 'ownerName', 'siteName', 'conditions'])('in %s', async (field) => {
    const { getPage, submitAnswer } = await createRequest(server, { [field]: MARKUP });

    for (const { text } of [await getPage(), await submitAnswer()]) {
      expect(text).toContain(ESCAPED_MARKUP);
      expect(text).not.toContain(MARKUP);
    }
  });

  test.each([
    ['the receipt', 'granted'],
    ['a refused form', ''],
  ])('in the signature of %s', async (_name, answer) => {
    const { submitAnswer } = await createRequest(server);

    const { text } = await submitAnswer({ answer, signatureName: MARKUP });

    expect(text).toContain(ESCAPED_MARKUP);
    expect(text).not.toContain(MARKUP);
  });
});

describe('an answer', () => {
  test.each(['granted', 'declined'])('is recorded as %s with its time', async (answer) => {
    const { submitAnswer, getStoredPayload } = await createRequest(server);

    await submitAnswer({ answer });

    expect(await getStoredPayload()).toMatchObject({
      status: answer,
      answer,
      respondedAt: '2027-06-01T12:00:00.000Z',
    });
  });

  test('is signed without surplus spaces', async () => {
    const { submitAnswer, getStoredPayload } = await createRequest(server);

    await submitAnswer({ signatureName: '  Østre \t Gård ' });

    expect((await getStoredPayload()).signatureName).toBe('Østre Gård');
  });

  test.each([
    ['Choose Approve or Decline.', { answer: 'revoked' }],
    ['Type your name to sign.', { signatureName: ' . ' }],
    ['Use 120 characters or fewer.', { signatureName: 'a'.repeat(121) }],
    ['This name has a hidden character.', { signatureName: 'Farm\0Office' }],
  ])('is refused with "%s"', async (expectedMessage, fields) => {
    const { submitAnswer, getStoredPayload } = await createRequest(server);

    const { text } = await submitAnswer(fields).expect(400);

    expect(text).toContain(expectedMessage);
    expect((await getStoredPayload()).status).toBe('requested');
  });

  test('is recorded once when two arrive simultaneously', async () => {
    const { client, submitAnswer, getStoredPayload } = await createRequest(server);
    const { pool } = server.dependencies;
    const blocker = await pool.connect();
    onTestFinished(() => blocker.release(true));
    await blocker.query('BEGIN');
    await blocker.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [client.user.id]);
    const countBlockedQueries = async () => {
      const { rowCount } = await pool.query(
        `SELECT FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      return rowCount;
    };

    const responses = Promise.all([submitAnswer(), submitAnswer({ answer: 'declined' })]);
    await expect.poll(countBlockedQueries, { timeout: 20_000 }).toBe(2);
    await blocker.query('COMMIT');

    const [approval, refusal] = await responses;
    expect([approval.status, refusal.status].sort()).toEqual([200, 410]);
    expect((await getStoredPayload()).answer).toBe(approval.ok ? 'granted' : 'declined');
  });

  test.each([
    ['Pacific/Auckland', '2027-06-15T11:59:59.999Z'],
    ['Europe/London', '2027-06-15T22:59:59.999Z'],
    ['America/Los_Angeles', '2027-06-16T06:59:59.999Z'],
  ])('is accepted until validTo ends in %s', async (timeZone, lastTimestamp) => {
    const { submitAnswer } = await createRequest(server, { timeZone, validTo: '2027-06-15' });

    setClock(lastTimestamp);

    expect((await submitAnswer()).status).toBe(200);
  });
});

describe.each([
  ['an answer', 'Already answered', ({ submitAnswer }) => submitAnswer({ answer: 'declined' })],
  [
    'a revocation',
    'No longer available',
    ({ client, record }) => client.pushRecords([buildEdit(record, { status: 'revoked' })]),
  ],
  [
    'a deletion',
    'No longer available',
    ({ client, record }) => client.pushRecords([buildTombstone(record)]),
  ],
  ['an account deletion', 'No longer available', ({ client }) => client.http.delete('/account')],
  ['expiry', 'No longer available', () => setClock('2099-09-30T23:00Z')],
])('a link closed by %s', (_name, expectedTitle, closeLink) => {
  test('reveals nothing about the request', async () => {
    const request = await createRequest(server);
    await closeLink(request);

    const { text } = await request.getPage();

    expect(text).toContain(expectedTitle);
    expect(text).not.toMatch(/Long Meadow|Farm|Detectorist|52\.63/);
  });

  test('takes no answer', async () => {
    const request = await createRequest(server);
    await closeLink(request);

    expect((await request.submitAnswer()).status).toBe(410);
  });
});

test.each(['unknown', '%00'])('shows the token %s as no longer available', async (shareToken) => {
  const { text } = await supertest(server.url).get(`/p/${shareToken}`);

  expect(text).toContain('No longer available');
});
