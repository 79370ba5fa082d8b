import { expect, onTestFinished, test } from 'vitest';

import { startMailInbox } from '../../../dev/server/mailInbox';
import { createMailer, isTlsRequired } from '../mailer';

test.each([
  ['smtp://user:password@mail.example.com:587', true],
  ['smtp://localhost.example.com', true],
  ['smtp://LOCALHOST:25', false],
  ['smtp://127.0.0.1', false],
  ['smtp://[::1]:25', false],
])('%s requires TLS: %s', (smtpUrl, expected) => {
  expect(isTlsRequired(smtpUrl)).toBe(expected);
});

test('sends nothing to a server without STARTTLS when TLS is required', async () => {
  const inbox = await startMailInbox();
  onTestFinished(() => inbox.stop());
  const mailer = createMailer(inbox.smtpUrl, 'no-reply@example.com', true);
  const content = { subject: 'Sign in', text: 'Link', html: '', attachments: [] };

  const delivery = mailer.sendMail('user@example.com', content);

  await expect(delivery).rejects.toMatchObject({ code: 'ETLS' });
  expect(inbox.listMail()).toEqual([]);
});
