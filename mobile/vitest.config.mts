import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'mobile',
    include: ['**/*.test.ts'],
    isolate: false,
    testTimeout: 30_000,
    expect: { poll: { timeout: 10_000, interval: 10 } },
  },
});
