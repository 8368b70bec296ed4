import { defaultServerConditions } from 'vite';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  ssr: {
    resolve: {
      // The `module` condition selects bundler-only builds that Node cannot load.
      conditions: [
        '@tanjir/source',
        ...defaultServerConditions.filter((name) => name !== 'module'),
      ],
    },
  },
  test: {
    include: ['{src,scripts}/**/*.test.ts'],
    globalSetup: 'test/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // Each test file opens its own connection pool; this keeps the total under max_connections.
    maxWorkers: 3,
  },
});
