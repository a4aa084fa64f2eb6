import { statSync } from 'node:fs';
import type { TilesetName } from '@sidehill/core/tiles';
import { openTileset, type Tileset } from './tileset';

export interface TilesetCatalog {
  /**
   * Returns the file that has this name now, so a new build needs no restart. Do not keep the
   * result across an `await`: a replaced file is closed.
   */
  findTileset(name: TilesetName): Tileset | undefined;
  close(): void;
}

export function createTilesetCatalog(mapDataDirectory: string): TilesetCatalog {
  const openTilesets = new Map<TilesetName, Tileset>();
  // The requests of one event loop iteration share one `stat` call.
  const refreshedNames = new Set<TilesetName>();

  function closeTileset(name: TilesetName): void {
    openTilesets.get(name)?.close();
    openTilesets.delete(name);
  }

  function refreshTileset(name: TilesetName): void {
    const filePath = `${mapDataDirectory}/${name}.mbtiles`;
    const stats = statSync(filePath, { throwIfNoEntry: false });
    const version = stats && `${stats.size}-${stats.mtimeMs}`;
    if (openTilesets.get(name)?.version === version) return;
    closeTileset(name);
    if (version) openTilesets.set(name, openTileset(filePath, version));
  }

  return {
    findTileset(name) {
      if (!refreshedNames.has(name)) {
        refreshTileset(name);
        refreshedNames.add(name);
        setImmediate(() => refreshedNames.delete(name));
      }
      return openTilesets.get(name);
    },
    close: () => [...openTilesets.keys()].forEach(closeTileset),
  };
}
