import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Tests mostly wait, so every core gets one. More than four could pass MySQL's 151 connections.
    maxWorkers: Math.min(4, availableParallelism()),
    projects: [
      { test: { name: 'core', include: ['{core,atlas}/**/*.test.ts'], testTimeout: 60_000 } },
      '*/vitest.config.{ts,mts}',
    ],
  },
});
