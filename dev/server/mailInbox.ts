import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { z } from 'zod';

import type { ReceivedMail } from './devApi';

export interface MailInbox {
  smtpUrl: string;
  /** Newest first. Without `recipient`, lists the mail of all recipients. */
  listMail(recipient?: string): ReceivedMail[];
  stop(): Promise<void>;
}

/** Starts an SMTP server on an ephemeral loopback port. It keeps mail in memory and relays none. */
export async function startMailInbox(options: SMTPServerOptions = {}): Promise<MailInbox> {
  const receivedMail: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    ...options,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        receivedMail.unshift({
          id: receivedMail.length + 1,
          to: envelope.rcptTo.map(({ address }) => address).join(', '),
          receivedAt: new Date().toISOString(),
          subject,
          text,
          html: html || '',
          linkUrl: text.match(/https?:\/\/\S+/)?.[0] ?? null,
        });
        callback();
      }, callback);
    },
  });
  // A client that rejects the certificate causes an `error` event.
  smtpServer.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = z.object({ port: z.int() }).parse(listener.address());

  return {
    smtpUrl: `${options.secure ? 'smtps' : 'smtp'}://127.0.0.1:${port}`,
    listMail: (recipient) => receivedMail.filter(({ to }) => !recipient || to === recipient),
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
