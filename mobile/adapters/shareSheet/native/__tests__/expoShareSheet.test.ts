import * as MailComposer from 'expo-mail-composer';
import * as Sharing from 'expo-sharing';
import * as SMS from 'expo-sms';
import { Share } from 'react-native';

import { expoShareSheet } from '../expoShareSheet';

jest.mock('expo-mail-composer', () => ({
  MailComposerStatus: { SENT: 'sent', SAVED: 'saved', CANCELLED: 'cancelled' },
  composeAsync: jest.fn(),
  isAvailableAsync: jest.fn(),
}));
jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const TEXT = { subject: 'Subject', body: 'Body' };
const MAIL = { ...TEXT, target: { channel: 'mail', address: 'farm@example.com' } } as const;
const TEXT_MESSAGE = { ...TEXT, target: { channel: 'sms', address: '07700900142' } } as const;

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(MailComposer.isAvailableAsync).mockResolvedValue(true);
  jest.mocked(MailComposer.composeAsync).mockResolvedValue({ status: 'sent' });
  jest.mocked(SMS.isAvailableAsync).mockResolvedValue(true);
  jest.mocked(SMS.sendSMSAsync).mockResolvedValue({ result: 'sent' });
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
});

test('addresses the mail composer', async () => {
  await expoShareSheet.shareMessage(MAIL);

  expect(MailComposer.composeAsync).toHaveBeenCalledWith({
    ...TEXT,
    recipients: ['farm@example.com'],
  });
});

test.each([
  ['sent', 'shared'],
  ['saved', 'dismissed'],
  ['cancelled', 'dismissed'],
])('reports mail status %s as %s', async (status, expectedResult) => {
  jest.mocked(MailComposer.composeAsync).mockResolvedValue({ status });

  expect(await expoShareSheet.shareMessage(MAIL)).toBe(expectedResult);
});

test('addresses the SMS composer', async () => {
  await expoShareSheet.shareMessage(TEXT_MESSAGE);

  expect(SMS.sendSMSAsync).toHaveBeenCalledWith('07700900142', 'Body');
});

test.each([
  ['unknown', 'shared'],
  ['cancelled', 'dismissed'],
])('reports SMS result %s as %s', async (result, expectedResult) => {
  jest.mocked(SMS.sendSMSAsync).mockResolvedValue({ result });

  expect(await expoShareSheet.shareMessage(TEXT_MESSAGE)).toBe(expectedResult);
});

test('opens the share sheet on a phone without a mail account', async () => {
  jest.mocked(MailComposer.isAvailableAsync).mockResolvedValue(false);

  await expoShareSheet.shareMessage(MAIL);

  expect(Share.share).toHaveBeenCalledWith(
    { title: 'Subject', message: 'Body' },
    { subject: 'Subject' },
  );
});

test('reports a dismissed share sheet', async () => {
  jest.mocked(Share.share).mockResolvedValue({ action: 'dismissedAction' });

  const result = await expoShareSheet.shareMessage({ ...TEXT, target: { channel: 'other' } });

  expect(result).toBe('dismissed');
});

test('shares a file with its type', async () => {
  await expoShareSheet.shareFile({
    uri: 'file:///a.zip',
    fileName: 'a.zip',
    mimeType: 'application/zip',
  });

  expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///a.zip', {
    mimeType: 'application/zip',
    dialogTitle: 'a.zip',
  });
});
