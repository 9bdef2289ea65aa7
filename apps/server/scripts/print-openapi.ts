import { addDevDefaults } from '../dev/dev-environment';
import { createProductionAdapters } from '../src/adapters/production-adapters';
import { buildApp } from '../src/app';
import { loadConfig } from '../src/config';
import { createDatabase } from '../src/database/database';
import { buildOpenApiDocument } from './openapi-document';

// The app is built only for its routes; nothing connects or listens.
const config = loadConfig(addDevDefaults({ LOG_LEVEL: 'silent', VIDEO_RENDERING: 'off' }));
const database = createDatabase(config.databaseUrl);
const { app, routes } = await buildApp({ config, database, ...createProductionAdapters(config) });
await app.ready();
await app.close();

console.log(JSON.stringify(await buildOpenApiDocument(routes), null, 2));
