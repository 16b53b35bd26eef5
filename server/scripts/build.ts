import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { bundleServer, SERVER_FOLDER } from './bundle';

const outdir = join(SERVER_FOLDER, 'dist');
await rm(outdir, { recursive: true, force: true });
await bundleServer(outdir);
