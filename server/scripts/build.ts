import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json';

const OUTPUT = 'dist';

await rm(OUTPUT, { recursive: true, force: true });
await build({
  entryPoints: ['src/entries/*.ts'],
  outdir: OUTPUT,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // Our own packages are TypeScript source, so they go into the bundle. The rest is installed.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@hitohi/')),
  logLevel: 'info',
});
await cp('src/db/migrations', `${OUTPUT}/migrations`, { recursive: true });
