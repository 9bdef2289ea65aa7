import * as v from 'valibot';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalidRequest: 400,
  passkeyInvalid: 400,
  purchaseInvalid: 400,
  signInCodeExpired: 400,
  signInCodeInvalid: 400,
  unauthorized: 401,
  quotaExceeded: 402,
  forbidden: 403,
  postingSuspended: 403,
  termsNotAccepted: 403,
  notFound: 404,
  conflict: 409,
  alreadyInCrew: 409,
  crewFull: 409,
  meetupFull: 409,
  gone: 410,
  payloadTooLarge: 413,
  unsupportedMediaType: 415,
  contentRejected: 422,
  plantNotIdentified: 422,
  rateLimited: 429,
  internal: 500,
  unavailable: 503,
  plantModelUnavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** The body of every error response. `message` is for developers; the app translates `code`. */
export const errorResponseSchema = v.object({
  error: v.object({
    code: v.picklist(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: v.string(),
    retryAfterSec: v.optional(v.number()),
  }),
});

export type ErrorResponse = v.InferOutput<typeof errorResponseSchema>;

/** Thrown by a server service to refuse a request, and rethrown by the client that made it. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly retryAfterSec: number | undefined;

  constructor(code: ErrorCode, message: string, options: { retryAfterSec?: number } = {}) {
    super(message);
    this.code = code;
    this.retryAfterSec = options.retryAfterSec;
  }

  get httpStatus(): number {
    return HTTP_STATUS_BY_ERROR_CODE[this.code];
  }
}

/** The API gave no usable response: no connection, a timeout, or a proxy or captive portal page. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns true when the same request can succeed later. */
export function isRetryableError(error: unknown): boolean {
  if (error instanceof ApiError) return error.code === 'rateLimited' || error.httpStatus >= 500;
  return error instanceof NetworkError;
}
