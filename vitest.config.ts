import { defineConfig } from 'vitest/config';

const PATIENT = { testTimeout: 30_000, hookTimeout: 60_000 };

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
      { test: { name: 'phones', include: ['scripts/phoneBuilds.test.ts'], ...PATIENT } },
    ],
  },
});
