import { Share } from 'react-native';

import { installFakeModule } from '../../../../test-utils/installFakeModule';
import { expoShareSheet } from '../expoShareSheet';

const TEXT = { subject: 'Subject', body: 'Body' };
const MAIL = { ...TEXT, target: { channel: 'mail', address: 'farm@example.com' } };
const TEXT_MESSAGE = { ...TEXT, target: { channel: 'sms', address: '07700900142' } };

/** Follows `MailComposerModule` and `ExpoSMSModule`. Returns the drafts that they open. */
function installComposers({ isAvailable = true, outcome = 'sent' } = {}) {
  const drafts = [];
  function openDraft(draft) {
    if (!isAvailable) throw new Error('The service is not available');
    if (outcome === 'failed') throw new Error('Sending failed');
    drafts.push(draft);
    return outcome;
  }
  installFakeModule('ExpoMailComposer', {
    isAvailableAsync: async () => isAvailable,
    composeAsync: async (options) => ({ status: openDraft(options) }),
  });
  installFakeModule('ExpoSMS', {
    isAvailableAsync: async () => isAvailable,
    sendSMSAsync: async (recipients, body) => ({ result: openDraft({ recipients, body }) }),
  });
  return drafts;
}

beforeEach(() => {
  jest.spyOn(Share, 'share').mockClear().mockResolvedValue({ action: 'sharedAction' });
});

test.each([
  ['mail', MAIL, { ...TEXT, recipients: ['farm@example.com'] }],
  ['SMS', TEXT_MESSAGE, { body: 'Body', recipients: ['07700900142'] }],
])('addresses the %s composer', async (_channel, message, expectedDraft) => {
  const drafts = installComposers();

  await expoShareSheet.shareMessage(message);

  expect(drafts).toEqual([expectedDraft]);
});

test.each([
  ['sent', 'shared'],
  ['saved', 'dismissed'],
  ['cancelled', 'dismissed'],
])('reports mail status %s as %s', async (outcome, expectedResult) => {
  installComposers({ outcome });

  expect(await expoShareSheet.shareMessage(MAIL)).toBe(expectedResult);
});

// Android always answers `unknown`.
test.each([
  ['sent', 'shared'],
  ['unknown', 'shared'],
  ['cancelled', 'dismissed'],
])('reports SMS result %s as %s', async (outcome, expectedResult) => {
  installComposers({ outcome });

  expect(await expoShareSheet.shareMessage(TEXT_MESSAGE)).toBe(expectedResult);
});

describe.each([MAIL, TEXT_MESSAGE])('the $target.channel channel', (message) => {
  test('opens the share sheet on a phone without its composer', async () => {
    installComposers({ isAvailable: false });

    await expoShareSheet.shareMessage(message);

    expect(Share.share).toHaveBeenCalledWith(
      { title: 'Subject', message: 'Body' },
      { subject: 'Subject' },
    );
  });

  test('rejects when iOS fails to send', async () => {
    installComposers({ outcome: 'failed' });

    await expect(expoShareSheet.shareMessage(message)).rejects.toThrow('Sending failed');
  });
});

test('opens the share sheet on an Android phone without an SMS app', async () => {
  const error = Object.assign(new Error('No messaging application available'), {
    code: 'ERR_MISSING_SM_SAPP',
  });
  installFakeModule('ExpoSMS', {
    isAvailableAsync: async () => true,
    sendSMSAsync: () => Promise.reject(error),
  });

  await expoShareSheet.shareMessage(TEXT_MESSAGE);

  expect(Share.share).toHaveBeenCalledTimes(1);
});

test('reports a dismissed share sheet', async () => {
  jest.mocked(Share.share).mockResolvedValue({ action: 'dismissedAction' });

  const result = await expoShareSheet.shareMessage({ ...TEXT, target: { channel: 'other' } });

  expect(result).toBe('dismissed');
});

test('shares a file with its type', async () => {
  const { shareAsync } = installFakeModule('ExpoSharing', { shareAsync: jest.fn() });

  await expoShareSheet.shareFile({
    uri: 'file:///a.zip',
    fileName: 'a.zip',
    mimeType: 'application/zip',
  });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.zip', {
    mimeType: 'application/zip',
    dialogTitle: 'a.zip',
  });
});
