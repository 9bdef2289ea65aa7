import { DEFAULT_DATABASE_URL, type Environment } from '../src/config';

/** Adds defaults for the variables that production requires. */
export function addDevDefaults(environment: Environment): Environment {
  return {
    DATABASE_URL: DEFAULT_DATABASE_URL,
    // Passkeys are accepted only from this origin.
    PUBLIC_URL: `http://localhost:${environment.PREVIEW_PORT ?? 5173}`,
    SECRET_KEY: 'development-only-secret-key-0000',
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'Hiking Map GPS <sign-in@example.com>',
    LOG_LEVEL: 'warn',
    // Every browser profile and end-to-end test connects from 127.0.0.1.
    MAX_REQUESTS_PER_MINUTE: '100000',
    MAX_ADDRESS_ATTEMPTS_PER_HOUR: '100000',
    ...environment,
  };
}
