import { build } from 'esbuild';

import manifest from './package.json';

/** Workspace packages are TypeScript source and are bundled. The rest load from node_modules. */
await build({
  entryPoints: ['main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@furrow/')),
});
