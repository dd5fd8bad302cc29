import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,dev/server,dev/stand-ins}/**/*.test.ts'],
    globalSetup: 'server/test/check-database.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { requireAssertions: true, poll: { timeout: 30_000 } },
  },
});
