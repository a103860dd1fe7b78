import { defineConfig } from 'vitest/config';

// These only end a test that hangs, so they leave room for a machine that runs other checks too.
const TIMEOUTS = { testTimeout: 120_000, hookTimeout: 120_000 };
const LONG_TIMEOUTS = { testTimeout: 600_000, hookTimeout: 240_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'contract', include: ['contract/**/*.test.ts'], ...TIMEOUTS } },
      {
        test: {
          // Runs on PostgreSQL when TEST_DATABASE_URL is set, and on SQLite otherwise.
          name: 'server',
          include: ['server/**/*.test.ts'],
          exclude: ['server/system/**', '**/node_modules/**'],
          ...TIMEOUTS,
        },
      },
      // Real processes of the built server. The others need PostgreSQL and SeaweedFS, or the registry.
      { test: { name: 'system', include: ['server/system/*.test.ts'], ...LONG_TIMEOUTS } },
      { test: { name: 'cluster', include: ['server/system/cluster/*.test.ts'], ...LONG_TIMEOUTS } },
      { test: { name: 'install', include: ['server/system/install/*.test.ts'], testTimeout: 1_800_000 } },
      { test: { name: 'phones', include: ['scripts/phoneBuilds.test.ts'], ...TIMEOUTS } },
    ],
  },
});
