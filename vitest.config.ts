import { defineConfig } from 'vitest/config';

const SERVER = 'apps/server/test/**/*.test.ts';

// `npm run test:postgres` sets TEST_DATABASE_URL.
const files = process.env.TEST_DATABASE_URL
  ? { include: [SERVER] }
  : {
      include: ['packages/*/test/**/*.test.ts', SERVER],
      exclude: ['apps/server/test/postgres/**'],
    };

export default defineConfig({
  test: { ...files, testTimeout: 60_000, hookTimeout: 120_000 },
});
