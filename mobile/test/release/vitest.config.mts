import { defineConfig } from 'vitest/config';

/** Checks of what a phone build is made from. They run in plain Node, with none of Jest's stand-ins. */
export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['*.release.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
