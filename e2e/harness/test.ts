import { join } from 'node:path';
import { kebabCase } from 'es-toolkit';
import { expect, test as plainTest } from 'vitest';
import { Agency } from './agency';
import { RUNS } from './builds';
import { locatorMatchers } from './matchers';

expect.extend(locatorMatchers);

/** Tests share a server and a browser. Each test gets them empty, at the starting time. */
export const test = plainTest
  .extend('usualEnvironment', { scope: 'worker' }, (): Record<string, string> => ({}))
  .extend('environment', { scope: 'file' }, ({ usualEnvironment }) => usualEnvironment)
  .extend('usualAgency', { scope: 'worker' }, async ({ usualEnvironment }, { onCleanup }) => {
    const agency = await Agency.start(usualEnvironment);
    onCleanup(() => agency.close());
    return agency;
  })
  .extend(
    'agencyOfFile',
    { scope: 'file' },
    async ({ environment, usualAgency }, { onCleanup }) => {
      if (Object.keys(environment).length === 0) return usualAgency;
      const agency = await Agency.start(environment);
      onCleanup(() => agency.close());
      return agency;
    },
  )
  .extend('agency', ({ agencyOfFile: agency, task }, { onCleanup }) => {
    onCleanup(async () => {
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
    });
    return agency;
  });
