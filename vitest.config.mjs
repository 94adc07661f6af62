import {availableParallelism} from 'node:os';

import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    // More workers could exceed PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      {
        resolve: {tsconfigPaths: true},
        test: {
          name: 'server',
          include: ['{common,server,dev,benchmarks}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'dev/app/**'],
          globalSetup: 'dev/testing/globalSetup.ts',
          // Importing the server again for each file would take a third of the run.
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      'e2e/vitest.config.mjs',
    ],
  },
});
