import { DEFAULT_DATABASE_URL, type Environment } from '../src/config';

/** Defaults for the variables that production requires. The environment and `.env` override them. */
export const DEV_ENVIRONMENT: Environment = {
  DATABASE_URL: DEFAULT_DATABASE_URL,
  PUBLIC_URL: 'http://localhost:5173',
  SECRET_KEY: 'development-only-secret-key-0000',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'Hiking Map GPS <sign-in@example.com>',
  LOG_LEVEL: 'warn',
  // Every browser profile and end-to-end test connects from 127.0.0.1.
  MAX_REQUESTS_PER_MINUTE: '100000',
  MAX_ADDRESS_ATTEMPTS_PER_HOUR: '100000',
};
