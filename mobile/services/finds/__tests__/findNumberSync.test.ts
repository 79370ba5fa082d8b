import { describe, expect, test } from 'vitest';

import { logFind, restartPhone, setUpSyncServer, syncPhones } from '../../../test-utils/syncedApps';

const { signInPhone } = await setUpSyncServer();

function getNextFindNumber({ account }) {
  return account.findNumberCounter.store.getState().nextFindNumber;
}

async function setNextFindNumber(phone, nextFindNumber) {
  await phone.account.findNumberCounter.setNextFindNumber(nextFindNumber);
  await syncPhones(phone);
}

async function logAndDeleteFind(phone) {
  await phone.account.findService.deleteFind((await logFind(phone)).id);
  await syncPhones(phone);
}

/** Both phones have seen a mistyped No. 2140. `first` has deleted it and chosen 214. */
async function correctMistypedNumber() {
  const first = await signInPhone();
  await setNextFindNumber(first, 2140);
  await logAndDeleteFind(first);
  const second = await signInPhone(first.email);
  await setNextFindNumber(first, 214);
  await syncPhones(second);
  return { first, second };
}

describe('a lowered next find number', () => {
  test('reaches the other phone', async () => {
    const { second } = await correctMistypedNumber();

    expect(getNextFindNumber(second)).toBe(214);
  });

  test('reaches a new phone', async () => {
    const { first } = await correctMistypedNumber();

    expect(getNextFindNumber(await signInPhone(first.email))).toBe(214);
  });

  test('applies once', async () => {
    const { second } = await correctMistypedNumber();

    await second.account.findNumberCounter.reserveFindNumber();

    expect(getNextFindNumber(await restartPhone(second))).toBe(215);
  });

  test('does not reissue a number that was used and deleted since', async () => {
    const { first } = await correctMistypedNumber();

    await logAndDeleteFind(first);

    expect(getNextFindNumber(await signInPhone(first.email))).toBe(215);
  });
});

test('a raised next find number reaches the other phone before any find has it', async () => {
  const first = await signInPhone();

  await setNextFindNumber(first, 500);

  expect(getNextFindNumber(await signInPhone(first.email))).toBe(500);
});
