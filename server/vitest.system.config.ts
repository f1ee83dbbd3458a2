import { defineConfig } from 'vitest/config';

/** Tests that need more than Node: PostgreSQL's programs, Linux mount namespaces, the npm registry. */
export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['test/system/*.system.ts'],
    testTimeout: 180_000,
    hookTimeout: 60_000,
  },
});
