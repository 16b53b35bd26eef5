import { cp, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';

export const SERVER_FOLDER = join(import.meta.dirname, '..');
const ENTRIES = join(SERVER_FOLDER, 'src/entries');

/** Writes one file for each entry point, and the migrations beside them. */
export async function bundleServer(outdir: string): Promise<void> {
  const files = await readdir(ENTRIES);
  await build({
    absWorkingDir: SERVER_FOLDER,
    entryPoints: files.filter((file) => /^\w+\.ts$/.test(file)).map((file) => join(ENTRIES, file)),
    outdir,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    sourcemap: true,
    // Our own packages are TypeScript source, so they go into the bundle. The rest is installed.
    external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@hitohi/')),
  });
  await cp(join(SERVER_FOLDER, 'src/db/migrations'), join(outdir, 'migrations'), {
    recursive: true,
  });
}
