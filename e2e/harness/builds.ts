import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { EXPO_CLI, HEADLESS_EXPO, REPOSITORY, VITE_CLI } from '@hitohi/dev/launch/tools';
import { once } from 'es-toolkit';
import { glob } from 'tinyglobby';

export const RUNS = join(REPOSITORY, 'e2e/.runs');

const SHARED_INPUTS = ['package-lock.json', 'core/src', 'atlas/{src,data}/**'];
const NOT_INPUTS = ['**/{node_modules,dist,__fixtures__}', '**/*.{test.*,jest.*,tsbuildinfo}'];

async function digestOf(inputs: string[]): Promise<string> {
  const files = await glob([...SHARED_INPUTS, ...inputs], { cwd: REPOSITORY, ignore: NOT_INPUTS });
  const digest = createHash('sha256');
  for (const file of files.sort()) digest.update(file).update(readFileSync(join(REPOSITORY, file)));
  return digest.digest('hex');
}

/** Gives the built folder. `command` is run by Node in `workspace`, and takes that folder last. */
async function build(workspace: string, inputs: string[], command: string[]): Promise<string> {
  const folder = join(RUNS, 'builds', workspace);
  const stamp = join(folder, `.${await digestOf([workspace, ...inputs])}`);
  if (!existsSync(stamp)) {
    await promisify(execFile)(process.execPath, [...command, folder], {
      cwd: join(REPOSITORY, workspace),
      env: { ...process.env, ...HEADLESS_EXPO, NODE_ENV: 'production' },
    });
    writeFileSync(stamp, '');
  }
  return folder;
}

export const buildPhoneApp = once(() =>
  build(
    'dev/phone',
    ['mobile/{src,assets}/**'],
    [EXPO_CLI, 'export', '--platform', 'web', '--no-minify', '--output-dir'],
  ),
);

export const buildConsole = once(() =>
  build('console', [], [VITE_CLI, 'build', '--emptyOutDir', '--outDir']),
);

/** Vitest calls this before any test file, so that no two of them build at once. */
export async function setup(): Promise<void> {
  await Promise.all([buildPhoneApp(), buildConsole()]);
}
