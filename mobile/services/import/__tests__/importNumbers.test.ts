import { describe, expect, test } from 'vitest';

import { logFind, setUpSyncServer, syncPhones } from '../../../test-utils/syncedApps';
import { importContents } from './importSteps';

const { signInPhone } = await setUpSyncServer();

describe('a lower next number after the undo of a synced import', () => {
  async function createPhoneWithLoweredNumber() {
    const phone = await signInPhone();
    const importId = await importContents(phone, 'No,Item\n48213,Groat');
    await syncPhones(phone);
    await phone.account.importService.undoImport(importId);
    await phone.account.findNumberCounter.setNextFindNumber(12);
    return phone;
  }

  test('outlasts the next sync', async () => {
    const phone = await createPhoneWithLoweredNumber();

    await syncPhones(phone);

    expect(await phone.account.findNumberCounter.reserveFindNumber()).toBe(12);
  });

  test("still skips another phone's numbers", async () => {
    const phone = await createPhoneWithLoweredNumber();
    await logFind(await signInPhone(phone.email), { findNumber: 12 });

    await syncPhones(phone);

    expect(await phone.account.findNumberCounter.reserveFindNumber()).toBe(13);
  });
});
