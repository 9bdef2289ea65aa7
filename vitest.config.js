import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'packages',
          include: ['packages/**/*.test.ts'],
          // The packages hold no module state, so their test files can share a worker.
          isolate: false,
          testTimeout: 60_000,
        },
      },
      'apps/server/vitest.config.js',
    ],
  },
});
