import type { FetchFunction } from '@hiking/api/client';
import type { Endpoint } from '@hiking/api/endpoint';
import { ApiError } from '@hiking/api/errors';
import { fetchOffline } from './network';

interface ReceivedRequest {
  endpoint: Endpoint;
  url: URL;
  token: string | undefined;
  body: object | undefined;
}

/** Answers `fetch` for the endpoints that have a handler. Any other request gets no response. */
export class FakeApiServer {
  isReachable = true;
  private readonly requests: ReceivedRequest[] = [];
  private readonly handlers = new Map<Endpoint, (request: ReceivedRequest) => unknown>();

  /** `handler` returns the response body, or an ApiError to refuse the request. */
  setHandler(endpoint: Endpoint, handler: (request: ReceivedRequest) => unknown) {
    this.handlers.set(endpoint, handler);
  }

  getRequests(endpoint: Endpoint) {
    return this.requests.filter((request) => request.endpoint === endpoint);
  }

  fetch: FetchFunction = async (url, init) => {
    const endpoint = this.findEndpoint(init.method, url);
    if (!this.isReachable || !endpoint) return fetchOffline(url);

    const token = init.headers.authorization?.replace('Bearer ', '');
    const request = {
      endpoint,
      url: new URL(url),
      token,
      body: init.body && JSON.parse(init.body),
    };
    this.requests.push(request);

    const result = await this.handlers.get(endpoint)(request);
    if (result === undefined) return new Response(null, { status: 204 });
    if (!(result instanceof ApiError)) return new Response(JSON.stringify(result));
    const { code, message, retryAfterSec, httpStatus } = result;
    return new Response(JSON.stringify({ error: { code, message, retryAfterSec } }), {
      status: httpStatus,
    });
  };

  private findEndpoint(method: string, url: string) {
    return [...this.handlers.keys()].find((endpoint) => {
      const pathPattern = new RegExp(`^${endpoint.path.replace(/:\w+/g, '[^/]+')}$`);
      return endpoint.method === method && pathPattern.test(new URL(url).pathname);
    });
  }
}
