import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

function turnOf({ project, moduleId }: TestSpecification): number {
  if (project.name === 'server') return moduleId.includes('/faults/') ? 0 : 1;
  return project.name === 'e2e' ? 3 : 2;
}

/** The tests that mostly wait go first, while jest keeps a core busy. The browser's need them all. */
class WaitingFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    return (await super.sort(files)).sort((first, second) => turnOf(first) - turnOf(second));
  }
}

export default defineConfig({
  test: {
    // A spare worker runs while another waits. More than four could pass MySQL's 151 connections.
    maxWorkers: Math.min(4, availableParallelism() + 1),
    sequence: { sequencer: WaitingFirst },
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
