import { defineConfig } from 'vitest/config';

const PATIENT = { testTimeout: 30_000, hookTimeout: 60_000 };
const VERY_PATIENT = { testTimeout: 300_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'contract', include: ['contract/**/*.test.ts'] } },
      {
        test: {
          // Runs on PostgreSQL when TEST_DATABASE_URL is set, and on SQLite otherwise.
          name: 'server',
          include: ['server/**/*.test.ts'],
          exclude: ['server/system/**', '**/node_modules/**'],
          ...PATIENT,
        },
      },
      // Real processes of the built server. The others need PostgreSQL and SeaweedFS, or the registry.
      { test: { name: 'system', include: ['server/system/*.test.ts'], ...VERY_PATIENT } },
      { test: { name: 'cluster', include: ['server/system/cluster/*.test.ts'], ...VERY_PATIENT } },
      { test: { name: 'install', include: ['server/system/install/*.test.ts'], testTimeout: 1_800_000 } },
      { test: { name: 'phones', include: ['scripts/phoneBuilds.test.ts'], ...PATIENT } },
    ],
  },
});
