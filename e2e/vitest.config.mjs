import {defineProject} from 'vitest/config';

export default defineProject({
  test: {
    name: 'e2e',
    include: ['{bundles,deployment,flows}/*.test.ts'],
    globalSetup: ['../dev/testing/globalSetup.ts', 'browser/globalSetup.ts'],
    // The files of a worker share its imported modules and its browser.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
