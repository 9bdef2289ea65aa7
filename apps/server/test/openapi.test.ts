import { REALTIME_PATH } from '@hiking/api/realtime';
import { Validator } from '@seriousme/openapi-schema-validator';
import { expect } from 'vitest';
import { buildOpenApiDocument } from '../scripts/openapi-document';
import { test as serverTest } from './support/fixtures';

const test = serverTest.extend({
  document: async ({ sharedServer }, use) => use(await buildOpenApiDocument(sharedServer.routes)),
});

function findOperation(document, { method, url }) {
  return document.paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
}

test('conforms to the OpenAPI 3.1 schema', async ({ document }) => {
  expect(await new Validator().validate(document)).toEqual({ valid: true });
});

test('lists every API route except the WebSocket', ({ document, sharedServer }) => {
  const apiRoutes = sharedServer.routes.filter(
    ({ method, url }) => method !== 'HEAD' && url.startsWith('/api/'),
  );

  const missingRoutes = apiRoutes.filter((route) => findOperation(document, route) === undefined);

  expect(missingRoutes.map(({ url }) => url)).toEqual([REALTIME_PATH]);
});

test('describes the response content of every GET operation', ({ document }) => {
  const undescribedPaths = Object.entries(document.paths)
    .filter(([, { get }]) => get !== undefined && get.responses[200]?.content === undefined)
    .map(([path]) => path);

  expect(undescribedPaths).toEqual([]);
});
