import { join } from 'node:path';

import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/portal/',
  css: { postcss: { plugins: [tailwindcss(join(import.meta.dirname, 'tailwind.config.ts'))] } },
  build: {
    // The content security policy allows no `data:` URL.
    assetsInlineLimit: 0,
    // A running server keeps serving the previous build until this one is written.
    emptyOutDir: false,
    // MapLibre is one module of about 1 MB, which only the editor loads.
    chunkSizeWarningLimit: 1200,
    // React libraries mark their modules with 'use client', which means nothing without a server.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
});
