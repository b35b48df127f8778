import { defineConfig } from 'vitest/config';

const EMULATOR_OPTIONS = {
  setupFiles: ['test/support/setUpVitest.ts'],
  testTimeout: 60_000,
  hookTimeout: 120_000,
  // Under load the Firestore emulator sometimes aborts a transaction or corrupts a stream.
  retry: 1,
};

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: [
            '{packages,functions,mobile,dev,scripts}/**/*.test.ts',
            'test/simulation/*.test.ts',
          ],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'backend',
          include: ['test/{rules,functions,sync}/**/*.test.ts'],
          ...EMULATOR_OPTIONS,
        },
      },
      {
        test: {
          name: 'e2e',
          include: ['test/e2e/**/*.test.ts'],
          ...EMULATOR_OPTIONS,
          globalSetup: ['test/e2e/setUpPreview.ts'],
          fileParallelism: false,
          testTimeout: 300_000,
        },
      },
    ],
  },
});
