import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react(), tailwindcss()],
  build: {
    // The content policy allows no font in a data: address.
    assetsInlineLimit: 0,
    // The offline map's data is one large script, which only the pages with a map load.
    chunkSizeWarningLimit: 2000,
    reportCompressedSize: false,
  },
});
