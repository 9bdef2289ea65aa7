import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Email } from '../src/features/auth/email-sender';

const MAX_EMAIL_COUNT = 200;

interface SmtpInbox {
  url: string;
  /** Newest first. */
  emails: (Email & { receivedAt: number })[];
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port that keeps messages in memory. */
export async function startSmtpInbox(): Promise<SmtpInbox> {
  const emails: SmtpInbox['emails'] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join(', ');
        emails.unshift({ to, subject, text, receivedAt: Date.now() });
        emails.splice(MAX_EMAIL_COUNT);
        done();
      }, done);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP inbox: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    emails,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
