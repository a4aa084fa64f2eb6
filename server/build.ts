/** Bundles the TypeScript workspaces into dist/main.js. Other packages load from node_modules. */
import { build } from 'esbuild';

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  plugins: [
    {
      name: 'external-packages',
      setup(plugin) {
        plugin.onResolve({ filter: /^[^./]/ }, ({ path }) =>
          path.startsWith('@sidehill/') ? undefined : { external: true, sideEffects: false },
        );
      },
    },
  ],
  logLevel: 'info',
});
