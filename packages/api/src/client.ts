import * as v from 'valibot';
import type { Endpoint, EndpointInput, EndpointResponse } from './endpoint';
import { ApiError, errorResponseSchema, NetworkError } from './errors';
import { buildPath, type UrlValues } from './url';

const DEFAULT_TIMEOUT_MS = 15_000;

export type FetchFunction = (url: string, init?: RequestInit) => Promise<Response>;

interface ApiClientOptions {
  baseUrl: string;
  fetch: FetchFunction;
  getSessionToken: () => string | null;
  /** Called with the token that the server refused. */
  onUnauthorized?: (sessionToken: string) => void;
}

export interface ApiClient {
  /** Rejects with ApiError when the server refuses, and with NetworkError otherwise. */
  request<Definition extends Endpoint>(
    endpoint: Definition,
    input: EndpointInput<Definition>,
    options?: { timeoutMs?: number },
  ): Promise<EndpointResponse<Definition>>;
}

interface UntypedInput {
  params?: UrlValues;
  query?: UrlValues;
  body?: unknown;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, fetch, getSessionToken, onUnauthorized } = options;

  async function fetchJson(
    endpoint: Endpoint,
    { params, query, body }: UntypedInput,
    sessionToken: string | null,
    timeoutMs: number,
  ): Promise<{ status: number; json: unknown }> {
    const url = baseUrl + buildPath(endpoint.path, params, query);
    const headers: Record<string, string> = {};
    if (sessionToken !== null) headers.authorization = `Bearer ${sessionToken}`;
    if (body !== undefined) headers['content-type'] = 'application/json';

    // Android's fetch has no timeout, and React Native lacks AbortSignal.timeout.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(url, {
        method: endpoint.method,
        headers,
        body: JSON.stringify(body),
        signal: controller.signal,
      });
      const { status } = response;
      return { status, json: status === 204 ? undefined : await response.json() };
    } catch (cause) {
      throw new NetworkError(`${endpoint.method} ${endpoint.path} returned no JSON`, { cause });
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async request(endpoint, input, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
      const sessionToken = endpoint.isPublic ? null : getSessionToken();
      const { status, json } = await fetchJson(
        endpoint,
        input as UntypedInput,
        sessionToken,
        timeoutMs,
      );

      if (status >= 400 && v.is(errorResponseSchema, json)) {
        const { code, message, retryAfterSec } = json.error;
        if (code === 'unauthorized' && sessionToken !== null) onUnauthorized?.(sessionToken);
        throw new ApiError(code, message, { retryAfterSec });
      }

      const result = v.safeParse(endpoint.response ?? v.undefined(), json);
      if (status >= 400 || !result.success) {
        throw new NetworkError(
          `${endpoint.method} ${endpoint.path} returned status ${status} with an unexpected body`,
          { cause: result.issues },
        );
      }
      return result.output as EndpointResponse<typeof endpoint>;
    },
  };
}
