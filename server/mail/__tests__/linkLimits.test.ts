import { MS_PER_MINUTE } from '@furrow/core';
import { expect, test } from 'vitest';

import { RATE_LIMITS } from '../../http/rateLimits';
import { setUpTestServer } from '../../test-utils/setUpTestServer';
import { generateTestEmail, postJson } from '../../test-utils/signInRequests';
import { getMailbox } from '../mailbox';

const STRANGER_IP = '203.0.113.1';
const OWNER_IP = '203.0.113.2';

const { server, clock } = await setUpTestServer({ rateLimits: RATE_LIMITS });

function requestLink(email, ip) {
  return postJson(server, '/auth/magic', { email }).set('X-Forwarded-For', ip);
}

function addAlias(email, suffix) {
  return email.replace('@', `+${suffix}@`);
}

/** Resolves to an address for whose aliases `ip` has requested five links. */
async function fillMailbox(ip = STRANGER_IP) {
  const email = generateTestEmail();
  await Promise.all(
    [1, 2, 3, 4, 5].map((suffix) => requestLink(addAlias(email, suffix), ip).expect(204)),
  );
  return email;
}

test.each([
  ['inbox+1+2@example.com', 'inbox@example.com'],
  ['in.box+1@googlemail.com', 'inbox@gmail.com'],
  ['in.box@example.com', 'in.box@example.com'],
])('the mailbox of %s is %s', (email, expectedMailbox) => {
  expect(getMailbox(email)).toBe(expectedMailbox);
});

test('refuses a sixth link for the aliases of one mailbox', async () => {
  const email = await fillMailbox();

  const { body } = await requestLink(addAlias(email, 6), STRANGER_IP);

  expect(body.error).toMatchObject({ code: 'rate_limited', retryAfterSeconds: 900 });
});

test("sends the owner's link after a stranger has reached the limit", async () => {
  const email = await fillMailbox();
  await requestLink(email, STRANGER_IP);

  expect((await requestLink(email, OWNER_IP)).status).toBe(204);
});

test('sends each further IP address only one link', async () => {
  const email = await fillMailbox();
  await requestLink(addAlias(email, 6), OWNER_IP).expect(204);

  expect((await requestLink(addAlias(email, 7), OWNER_IP)).status).toBe(429);
});

test('counts an IPv6 subnet as one requester', async () => {
  const email = await fillMailbox('2001:db8::1');

  expect((await requestLink(addAlias(email, 6), '2001:db8::2')).status).toBe(429);
});

test("sends a link a minute to an owner who shares the stranger's IP address", async () => {
  const email = await fillMailbox();
  await requestLink(email, STRANGER_IP).expect(204);

  clock.advanceBy(MS_PER_MINUTE);

  expect((await requestLink(email, STRANGER_IP)).status).toBe(204);
});
