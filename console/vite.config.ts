import { appendFile, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const LICENCES = 'licences.txt';

function readFrom(name: string, file: string): Promise<string> {
  const manifest = createRequire(import.meta.url).resolve(`${name}/package.json`);
  return readFile(join(manifest, '..', file), 'utf8');
}

/** Vite lists the packages that the scripts import, which leaves out the styles and the map's data. */
const otherLicences: Plugin = {
  name: 'other-licences',
  async writeBundle({ dir = '' }) {
    const styles = await readFrom('tailwindcss', 'LICENSE');
    const map = await readFrom('@hitohi/atlas', 'NOTICE.md');
    await appendFile(join(dir, LICENCES), `\n## tailwindcss\n\n${styles}\n${map}`);
  },
};

export default defineConfig({
  base: '/console/',
  plugins: [react(), tailwindcss(), otherLicences],
  build: {
    // The content policy allows no font in a data: address.
    assetsInlineLimit: 0,
    // The offline map's data is one large script, which only the pages with a map load.
    chunkSizeWarningLimit: 2000,
    license: { fileName: LICENCES },
    reportCompressedSize: false,
  },
});
