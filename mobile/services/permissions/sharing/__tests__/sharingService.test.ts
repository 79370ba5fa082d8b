import { describe, expect, test } from 'vitest';

import { buildFindInput } from '../../../../test-utils/buildFindInput';
import { buildFinishedHunt, insertHunt } from '../../../../test-utils/buildFinishedHunt';
import { createTestApp, TEST_START_MS } from '../../../../test-utils/createTestApp';
import { insertPermission } from '../../../../test-utils/insertPermission';
import { disconnectPhone, restartPhone, setUpSyncServer } from '../../../../test-utils/syncedApps';
import { createMeasureFormatters } from '../../../../utils/measureFormatters';
import { listPermissionEntries } from '../../../../utils/permissions/permissionList';
import { buildSummaryMessage } from '../../../../utils/permissions/shareMessages';

const { signInPhone } = await setUpSyncServer();

function getEntry({ account }) {
  const unsentLinkIds = account.sharingService.store.getState();
  return listPermissionEntries(
    account.stores.permission.getState().getAll(),
    TEST_START_MS,
    unsentLinkIds,
  )[0];
}

async function createPhoneWithDraft() {
  const phone = await signInPhone();
  await insertPermission(phone);
  return phone;
}

function sendLink(phone, composerResult) {
  phone.adapters.shareSheet.result = composerResult;
  return phone.account.sharingService.sendPermissionLink(getEntry(phone).permission);
}

describe('a permission link', () => {
  test('goes to the landowner’s address', async () => {
    const phone = await createPhoneWithDraft();

    await sendLink(phone, 'shared');

    expect(phone.adapters.shareSheet.sentMessages).toMatchObject([
      {
        target: { channel: 'mail', address: 'manor-farm@example.com' },
        body: expect.stringContaining(`/p/${getEntry(phone).permission.shareToken}`),
      },
    ]);
  });

  test('stays unsent across a relaunch when the composer is dismissed', async () => {
    const phone = await createPhoneWithDraft();

    await sendLink(phone, 'dismissed');

    expect(getEntry(await restartPhone(phone)).state).toBe('unsent');
  });

  test.each([
    ['dismissed', 'shared'],
    ['shared', 'dismissed'],
  ])('awaits a reply after being %s and then %s', async (firstResult, secondResult) => {
    const phone = await createPhoneWithDraft();

    await sendLink(phone, firstResult);
    await sendLink(phone, secondResult);

    expect(getEntry(phone).state).toBe('requested');
  });

  test('leaves a draft when the phone is offline', async () => {
    const phone = await createPhoneWithDraft();
    await disconnectPhone(phone);

    await expect(sendLink(phone, 'shared')).rejects.toMatchObject({ code: 'offline' });

    expect(getEntry(phone).state).toBe('draft');
  });
});

describe('a hunt summary', () => {
  const recipient = { name: 'Manor Farm', target: { channel: 'other' } } as const;
  const formatters = createMeasureFormatters('metric');

  test.each([
    ['shared', '2027-01-02T09:00:00.000Z'],
    ['dismissed', null],
  ] as const)('that is %s has summarySharedAt %s', async (composerResult, expectedTime) => {
    const { account, adapters } = await createTestApp();
    const hunt = await insertHunt({ account });
    adapters.shareSheet.result = composerResult;

    await account.sharingService.sendHuntSummary(
      hunt.id,
      buildSummaryMessage(hunt, [], recipient, formatters),
    );

    expect(account.repository.getRecord('hunt', hunt.id).summarySharedAt).toBe(expectedTime);
  });

  test('holds the totals, and no title, note or position', () => {
    const finds = [
      buildFindInput({ category: 'coin', title: 'Stater', notes: 'By the oak' }),
      buildFindInput({ category: 'coin' }),
      buildFindInput({ category: 'relic' }),
      buildFindInput({ category: 'trash', weightKg: 1.5 }),
    ];

    const { body } = buildSummaryMessage(buildFinishedHunt(), finds, recipient, formatters);

    expect(body.split(/\n+/)).toEqual([
      'Hello Manor Farm,',
      'Here is a summary of my visit to Long Meadow on 2 Jan 2027.',
      'Time on site: 1h 00m',
      'Distance walked: 900 m',
      'Area searched: 1,500 m²',
      'Finds: 2 coins, 1 relic',
      'Trash removed: 1 item (1.5 kg weighed)',
      'Thank you for having me.',
    ]);
  });
});
