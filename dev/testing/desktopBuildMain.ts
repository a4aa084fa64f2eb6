/** Builds the production desktop app once for each version of the code, and prints its directory. */
import path from 'node:path';
import { build } from 'vite';
import { buildCachedDirectory, hashSourceCode } from '../demo/directoryCache';

const codeHash = await hashSourceCode(['web/src', 'core/src']);
const outputDirectory = path.resolve(import.meta.dirname, `../.cache/desktop-${codeHash}`);

await buildCachedDirectory(outputDirectory, async (outDir) => {
  await build({
    root: path.resolve(import.meta.dirname, '../../web'),
    logLevel: 'warn',
    build: { outDir, emptyOutDir: false, sourcemap: false },
  });
});
process.stdout.write(outputDirectory);
