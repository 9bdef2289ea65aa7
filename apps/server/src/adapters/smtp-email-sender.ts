import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import type { EmailSender } from '../features/auth/email-sender';

// Shorter than the app's request timeout, so that the app receives the error.
const SMTP_TIMEOUT_MS = 10_000;

/** A rejection quotes the server's response, which names the recipient and must not be logged. */
function rethrowWithoutResponse(error: Error & { command?: string; responseCode?: number }): never {
  if (error.responseCode === undefined) throw error;
  throw new Error(`SMTP command ${error.command} returned responseCode ${error.responseCode}`);
}

export function createSmtpEmailSender(config: Pick<Config, 'smtpUrl' | 'mailFrom'>): EmailSender {
  const transport = createTransport({
    url: config.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendEmail({ to, subject, text }) {
      // An address object is never parsed as a list of recipients.
      const recipient = { name: '', address: to };
      await transport
        .sendMail({ from: config.mailFrom, to: recipient, subject, text })
        .catch(rethrowWithoutResponse);
    },
  };
}
