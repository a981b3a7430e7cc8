import { defineConfig } from 'vitest/config';

/** Tests create databases, start worker threads and render PDFs, which is slow on a busy two-core machine. */
const TIMEOUT_MS = 120_000;

export default defineConfig({
  test: {
    include: ['{src,test}/**/*.test.ts'],
    execArgv: ['--import', new URL('test/support/registerTsxInThreads.js', import.meta.url).href],
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
  },
});
