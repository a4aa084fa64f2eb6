import { createRequire } from 'node:module';
import path from 'node:path';
import type initGdalJs from 'gdal3.js';

const requireModule = createRequire(import.meta.url);

/** Returns the process's one GDAL instance, whose WebAssembly is loaded on the first call. */
export function loadGdal(): ReturnType<typeof initGdalJs> {
  const initializeGdal = requireModule('gdal3.js/node') as typeof initGdalJs;
  return initializeGdal({
    // gdal3.js resolves this path against the working directory, even if it is absolute.
    path: path.relative(process.cwd(), path.dirname(requireModule.resolve('gdal3.js'))),
    env: { GRIB_NORMALIZE_UNITS: 'NO', GDAL_PAM_ENABLED: 'NO' },
  });
}

/** gdal3.js rejects with a plain `{ message }` object, or with an array of them. */
export function throwAsError(rejection: unknown): never {
  if (rejection instanceof Error) throw rejection;
  const [failure] = [rejection].flat() as { message?: string }[];
  const message = failure?.message?.trim() ?? String(rejection);
  throw new Error(`GDAL cannot decode it: ${message}`, { cause: rejection });
}
