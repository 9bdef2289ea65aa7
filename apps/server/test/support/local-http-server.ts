import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';

/**
 * Stands in for an outside service on a free port until the test ends. `handleRequest` receives
 * `{ url, headers }` and Node's response.
 */
export async function startLocalHttpServer(handleRequest) {
  const requests = [];
  const server = createServer(({ url, headers }, response) => {
    const request = { url: new URL(url, `http://${headers.host}`), headers };
    requests.push(request);
    handleRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}
