import { join } from 'node:path';
import { kebabCase } from 'es-toolkit';
import { expect, test as plainTest, type TestAPI } from 'vitest';
import { Agency } from './agency';
import { RUNS } from './builds';
import { locatorMatchers } from './matchers';

expect.extend(locatorMatchers);

function sharingAgency(
  scope: 'worker' | 'file',
  given: Record<string, string>,
): TestAPI<{ agency: Agency }> {
  return plainTest.extend<{ environment: typeof given; shared: Agency; agency: Agency }>({
    environment: [given, { scope }],
    shared: [
      async ({ environment }, run) => {
        const agency = await Agency.start(environment);
        await run(agency);
        await agency.close();
      },
      { scope },
    ],
    agency: async ({ shared: agency, task }, run) => {
      await run(agency);
      const errors = agency.screens.flatMap((screen) => screen.errors);
      if (task.result?.state === 'fail' || errors.length > 0) {
        const path = join(RUNS, 'failures', kebabCase(task.name).slice(0, 60));
        await Promise.allSettled(
          agency.screens.map((screen, index) => screen.screenshot(`${path}-${index + 1}.png`)),
        );
        console.error(`Screenshots: ${path}-*.png`);
      }
      await agency.reset();
      expect(errors, 'uncaught errors in a page').toEqual([]);
    },
  });
}

/** Tests share a server and a browser. Each test gets them empty, at the starting time. */
export const test = sharingAgency('worker', {});

/** For a file that needs a server with other settings. `test.override` would outlast the file. */
export function testWith(environment: Record<string, string>): typeof test {
  return sharingAgency('file', environment);
}
