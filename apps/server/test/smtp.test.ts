import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpEmailSender } from '../src/adapters/smtp-email-sender';

async function startRejectingServer() {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) => done(new Error(`<${address}>: User unknown`)),
  });
  const listener = server.listen(0, '127.0.0.1');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  await once(listener, 'listening');
  return `smtp://127.0.0.1:${listener.address().port}`;
}

test("reports a rejection without the recipient's address", async () => {
  const smtpUrl = await startRejectingServer();
  const sender = createSmtpEmailSender({ smtpUrl, mailFrom: 'sign-in@example.com' });

  await expect(
    sender.sendEmail({ to: 'hiker@example.com', subject: 'Subject', text: 'Text' }),
  ).rejects.toThrow(/^SMTP command RCPT TO returned responseCode 550$/);
});
