import { expect, test } from 'vitest';

import { FakeLink } from '../FakeLink';

const LETTERS = [...'abcdefghijklmnop'];

async function drainInbox(linkEnd) {
  const entries = await linkEnd.readInbox();
  await linkEnd.removeInboxEntries(entries.map(({ key }) => key));
  return entries.map(({ json }) => json);
}

async function sendWithReordering(seed) {
  const link = new FakeLink(seed);
  link.faultRates = { reorder: 0.6 };
  for (const letter of LETTERS) await link.watchEnd.sendMessage(letter, letter);
  link.faultRates = {};
  link.deliverMessages();
  return drainInbox(link.phoneEnd);
}

test('stores an arrival while the phone has no listener', async () => {
  const link = new FakeLink();

  await link.watchEnd.sendMessage('1', 'flag');

  expect(await drainInbox(link.phoneEnd)).toEqual(['flag']);
});

test('holds a message until the link is back in range', async () => {
  const link = new FakeLink();
  link.setStatus('outOfRange');
  await link.watchEnd.sendMessage('1', 'flag');
  expect(await drainInbox(link.phoneEnd)).toEqual([]);

  link.setStatus('linked');

  expect(await drainInbox(link.phoneEnd)).toEqual(['flag']);
});

test('delivers only the latest state to a watch that is paired later', async () => {
  const link = new FakeLink();
  link.setStatus('notPaired');
  await link.phoneEnd.publishState('first');
  await link.phoneEnd.publishState('second');

  link.setStatus('linked');

  expect(await link.watchEnd.readPeerState()).toBe('second');
});

test('delivers a duplicated message again later', async () => {
  const link = new FakeLink();
  link.faultRates = { duplicate: 1 };
  await link.watchEnd.sendMessage('1', 'flag');
  await drainInbox(link.phoneEnd);

  link.deliverMessages();

  expect(await drainInbox(link.phoneEnd)).toEqual(['flag']);
});

test('reorders messages without losing one', async () => {
  const arrivals = await sendWithReordering(7);

  expect(arrivals).not.toEqual(LETTERS);
  expect([...arrivals].sort()).toEqual(LETTERS);
});

test('repeats its faults for the same seed', async () => {
  expect(await sendWithReordering(7)).toEqual(await sendWithReordering(7));
});
