import { createTransport } from 'nodemailer';

/** `sendMail` blocks an HTTP response, and nodemailer's default timeouts are minutes long. */
const SMTP_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export interface MailContent {
  subject: string;
  text: string;
  html: string;
  attachments: { filename: string; content: Buffer; cid: string }[];
}

export interface Mailer {
  /** Resolves when the SMTP server has accepted the mail. */
  sendMail(recipient: string, content: MailContent): Promise<void>;
}

/** Mail contains sign-in links, so it may leave the machine only over TLS. */
export function isTlsRequired(smtpUrl: string): boolean {
  return !LOOPBACK_HOSTS.includes(new URL(smtpUrl).hostname.toLowerCase());
}

export function createMailer(
  smtpUrl: string,
  from: string,
  requiresTls = isTlsRequired(smtpUrl),
): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: requiresTls,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(recipient, content) {
      await transport.sendMail({ from, to: { name: '', address: recipient }, ...content });
    },
  };
}
