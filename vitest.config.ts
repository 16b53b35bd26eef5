import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // A spare worker runs while another waits. More than four could pass MySQL's 151 connections.
    maxWorkers: Math.min(4, availableParallelism() + 1),
    // No project isolates its files: each would spend seconds importing the same modules again.
    projects: [
      {
        test: {
          name: 'core',
          include: ['{core,atlas}/**/*.test.ts'],
          isolate: false,
          testTimeout: 60_000,
        },
      },
      '*/vitest.config.{ts,mts}',
    ],
  },
});
