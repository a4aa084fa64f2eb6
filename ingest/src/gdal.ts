import { createRequire } from 'node:module';
import path from 'node:path';
import type initGdalJs from 'gdal3.js';

const requireModule = createRequire(import.meta.url);

/** Returns the thread's one GDAL instance. The first call loads its WebAssembly with `config`. */
export function loadGdal(config: Parameters<typeof initGdalJs>[0]): ReturnType<typeof initGdalJs> {
  const initializeGdal = requireModule('gdal3.js/node') as typeof initGdalJs;
  return initializeGdal({
    // gdal3.js resolves this path against the working directory, even if it is absolute.
    path: path.relative(process.cwd(), path.dirname(requireModule.resolve('gdal3.js'))),
    ...config,
  });
}
