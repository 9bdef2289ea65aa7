import { ApiError, type ErrorCode, type ErrorResponse } from '@hiking/api/errors';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { logRequestFailure } from './logging';

type HttpError = Error & { statusCode?: number };

const ERROR_CODE_BY_HTTP_STATUS: Record<number, ErrorCode> = {
  403: 'forbidden',
  404: 'notFound',
  413: 'payloadTooLarge',
  415: 'unsupportedMediaType',
};

function toApiError(error: HttpError): ApiError {
  if (error instanceof ApiError) return error;

  const { statusCode = 500, message } = error;
  if (statusCode >= 500) return new ApiError('internal', 'Internal server error');
  return new ApiError(ERROR_CODE_BY_HTTP_STATUS[statusCode] ?? 'invalidRequest', message);
}

/** Responds in the one error format. The detail of an unexpected error goes only to the log. */
export function sendError(error: HttpError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, retryAfterSec, httpStatus } = toApiError(error);
  if (code === 'internal') logRequestFailure(error, request, reply);
  if (retryAfterSec !== undefined) reply.header('retry-after', retryAfterSec);

  const body: ErrorResponse = { error: { code, message, retryAfterSec } };
  // The route may have set these headers for its success response before it threw.
  reply.code(httpStatus).type('application/json').header('cache-control', 'no-store').send(body);
}
