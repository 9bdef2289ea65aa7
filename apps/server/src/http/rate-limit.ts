import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { ApiError } from '@hiking/api/errors';
import { MINUTE_MS, SECOND_MS } from '@hiking/domain/time';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const MAX_TRACKED_CLIENTS = 100_000;

/** The options of a route that `registerRateLimit` must not limit. */
export const WITHOUT_RATE_LIMIT = { config: { rateLimit: false } } as const;

/** Returns the IPv4 address or the IPv6 /64 network, since one subscriber controls a whole /64. */
export function getClientAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

/** Limits requests on this instance per user, or per address on public routes. */
export async function registerRateLimit(
  app: FastifyInstance,
  maxRequestsPerMinute: number,
): Promise<void> {
  await app.register(rateLimit, {
    max: maxRequestsPerMinute,
    timeWindow: MINUTE_MS,
    cache: MAX_TRACKED_CLIENTS,
    keyGenerator: (request) => request.session?.userId ?? getClientAddress(request),
    errorResponseBuilder: (_request, { max, ttl }) =>
      new ApiError('rateLimited', `Request count exceeds ${max} per minute`, {
        retryAfterSec: Math.ceil(ttl / SECOND_MS),
      }),
  });
}
