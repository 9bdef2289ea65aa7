import * as v from 'valibot';
import { defineEndpoint } from './endpoint';

export const getHealthEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/health',
  summary: 'Check that this instance can reach PostgreSQL',
  isPublic: true,
  response: v.object({ status: v.literal('ok') }),
});
