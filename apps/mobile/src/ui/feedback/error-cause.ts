import { ApiError, NetworkError, type ErrorCode } from '@hiking/api/errors';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { en } from '../../i18n/locales/en';
import { useServices } from '../../platform/services-context';

type ErrorCause = keyof typeof en.errors;

const CAUSE_BY_ERROR_CODE: Partial<Record<ErrorCode, ErrorCause>> = {
  unauthorized: 'sessionExpired',
  forbidden: 'forbidden',
  notFound: 'notFound',
  gone: 'notFound',
  payloadTooLarge: 'tooLarge',
  rateLimited: 'rateLimited',
  contentRejected: 'contentRejected',
  postingSuspended: 'postingSuspended',
  internal: 'server',
  unavailable: 'server',
};

function getErrorCause(error: unknown, isOnline: boolean): ErrorCause {
  if (error instanceof NetworkError) return isOnline ? 'unreachable' : 'offline';
  if (error instanceof ApiError) return CAUSE_BY_ERROR_CODE[error.code] ?? 'unknown';
  return 'unknown';
}

/** Returns a function that gives the cause of an error and the next step, in the user's language. */
export function useDescribeError(): (error: unknown) => { title: string; message: string } {
  const { t } = useTranslation();
  const { networkMonitor } = useServices();

  return useCallback(
    (error) => {
      const cause = getErrorCause(error, networkMonitor.isOnline());
      return { title: t(`errors.${cause}.title`), message: t(`errors.${cause}.message`) };
    },
    [networkMonitor, t],
  );
}
