import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        resolve: {tsconfigPaths: true},
        test: {
          name: 'server',
          include: ['{common,server,dev,benchmarks}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'dev/app/**'],
          globalSetup: 'dev/testing/globalSetup.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      'e2e/vitest.config.mjs',
    ],
  },
});
