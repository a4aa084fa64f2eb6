import { type WeatherGrid, weatherGridSchema } from '@sidehill/core/weather';
import type { FileStorage } from '@/lib/storage/fileStorage';
import { decodeJson, encodeJson } from '@/lib/storage/jsonBytes';

const DIRECTORY = 'forecasts';
const FILE_NAME_PATTERN = /^\d+\.json$/;

/** Grids are `forecasts/<area id>/<fetch time in ms>.json`, so an age is known without a read. */
export interface AreaForecastFiles {
  getFetchedAt(areaId: string): string | null;
  /** Resolves with null if the area has no readable grid. */
  readGrid(areaId: string): Promise<WeatherGrid | null>;
  /** Deletes the previous grid only after `grid` is written. */
  writeGrid(areaId: string, grid: WeatherGrid): Promise<void>;
  deleteGridsExcept(areaIds: string[]): void;
}

export function createAreaForecastFiles(files: FileStorage): AreaForecastFiles {
  const getPath = (...segments: string[]): string => [DIRECTORY, ...segments].join('/');

  function findNewestFileName(areaId: string): string | undefined {
    const fileNames = files.listDirectory(getPath(areaId));
    return fileNames
      .filter((name) => FILE_NAME_PATTERN.test(name))
      .sort()
      .at(-1);
  }

  function deleteEntriesExcept(directory: string, keptNames: string[]): void {
    for (const name of files.listDirectory(directory)) {
      if (!keptNames.includes(name)) files.deletePath(`${directory}/${name}`);
    }
  }

  return {
    getFetchedAt(areaId) {
      const fileName = findNewestFileName(areaId);
      return fileName ? new Date(Number.parseInt(fileName)).toISOString() : null;
    },
    async readGrid(areaId) {
      const fileName = findNewestFileName(areaId);
      if (!fileName) return null;
      try {
        return decodeJson(await files.readBytes(getPath(areaId, fileName)), weatherGridSchema);
      } catch {
        return null;
      }
    },
    async writeGrid(areaId, grid) {
      const fileName = `${Date.parse(grid.fetchedAt)}.json`;
      await files.writeBytes(getPath(areaId, fileName), encodeJson(grid));
      deleteEntriesExcept(getPath(areaId), [fileName]);
    },
    deleteGridsExcept: (areaIds) => deleteEntriesExcept(DIRECTORY, areaIds),
  };
}
