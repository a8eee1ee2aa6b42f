import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'pure',
          include: ['{core/src,server/src/estimator,server/src/tables}/**/*.test.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/src/{platform,features,cli}/**/*.test.ts'],
          globalSetup: 'server/src/testing/global-setup.ts',
        },
      },
    ],
  },
});
