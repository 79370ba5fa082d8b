import { defineConfig } from 'vitest/config';

const TIMEOUT_MS = 20 * 60_000;

export default defineConfig({
  test: {
    include: ['dev/checks/*.check.ts'],
    // Loading a NativeWind Metro config empties a style cache that all Expo commands share.
    fileParallelism: false,
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
  },
});
