import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
  },
});
