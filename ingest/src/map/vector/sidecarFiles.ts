import { existsSync } from 'node:fs';

const SHAPEFILE_EXTENSION = /\.shp$/i;
export const SIDECAR_EXTENSIONS = ['dbf', 'prj', 'cpg'] as const;

type SidecarFiles = Partial<Record<(typeof SIDECAR_EXTENSIONS)[number], string>>;

/** Returns the paths of the files that accompany a shapefile, and none for any other file. */
export function findSidecarFiles(filePath: string): SidecarFiles {
  const sidecarFiles: SidecarFiles = {};
  if (!SHAPEFILE_EXTENSION.test(filePath)) return sidecarFiles;
  for (const extension of SIDECAR_EXTENSIONS) {
    const sidecarPath = [extension, extension.toUpperCase()]
      .map((spelling) => filePath.replace(SHAPEFILE_EXTENSION, `.${spelling}`))
      .find((candidate) => existsSync(candidate));
    if (sidecarPath) sidecarFiles[extension] = sidecarPath;
  }
  return sidecarFiles;
}
