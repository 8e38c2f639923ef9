import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{domain,functions,src,adapters}/**/*.test.ts'],
          setupFiles: 'test/support/seeded.ts',
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['test/{rules,server}/**/*.test.ts'],
          setupFiles: 'test/support/seeded.ts',
          // Every test has a project of its own in the emulators, so files can share loaded modules.
          isolate: false,
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
      { test: { name: 'release', include: ['test/release/*.test.ts'], testTimeout: 600_000, hookTimeout: 900_000 } },
    ],
  },
});
