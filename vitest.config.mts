import { defineConfig } from 'vitest/config';

/** Vitest runs the headless code. Jest runs the code that imports React Native. */
export default defineConfig({
  test: {
    include: [
      '{core,server,portal,dev}/**/__tests__/*.test.ts',
      '{mobile,wear}/{services,store,utils,validation}/**/__tests__/*.test.ts',
    ],
    setupFiles: ['dev/raiseListenerLimit.ts'],
    // No test mocks a module, and importing the app again for each file doubles the run time.
    isolate: false,
    maxWorkers: '100%',
    restoreMocks: true,
    // Many tests inject errors, which the services log.
    silent: 'passed-only',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
