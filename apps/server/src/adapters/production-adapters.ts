import type { Config } from '../config';
import type { Adapters } from '../dependencies';
import { createSmtpEmailSender } from './smtp-email-sender';

/** No adapter opens a connection before its first use. */
export function createProductionAdapters(config: Config): Adapters {
  return {
    clock: { getTimeMs: () => Date.now() },
    emailSender: createSmtpEmailSender(config),
  };
}
