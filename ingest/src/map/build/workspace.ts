import { constants, existsSync, mkdirSync, rmSync } from 'node:fs';
import { copyFile, rename } from 'node:fs/promises';
import path from 'node:path';
import type { TilesetName } from '@sidehill/core/tiles';
import Database from 'libsql';
import { runWithFilePathInErrors } from '../../fileErrors';
import { openTileStore, type TileStore } from './tileStore';

/**
 * The files of a build. A tileset is written as a draft in `<outputDirectory>/.build`, where it
 * survives an interruption, and replaces the served file only when it is published.
 */
export interface Workspace {
  checksumCachePath: string;
  elevationCachePath: string;
  featureCachePath: string;
  /** For temporary files. Emptied when the workspace closes. */
  scratchDirectory: string;
  /** Returns the `input_hash` metadata of the served tileset. */
  readPublishedHash(name: TilesetName): Promise<string | undefined>;
  /** Continues an earlier draft if there is one, and otherwise starts from the served tiles. */
  openDraft(name: TilesetName): Promise<TileStore>;
  publishDraft(name: TilesetName): Promise<void>;
  close(): void;
}

/** An SQLite lock, because the operating system releases it when a build is killed. */
function acquireLock(lockPath: string): Database.Database {
  const lock = new Database(lockPath);
  try {
    lock.exec('BEGIN EXCLUSIVE');
    return lock;
  } catch (error) {
    lock.close();
    throw new Error(`another build-map process holds ${lockPath}`, { cause: error });
  }
}

function readInputHash(filePath: string): string | undefined {
  if (!existsSync(filePath)) return undefined;
  const database = new Database(filePath);
  try {
    const row = database.prepare("SELECT value FROM metadata WHERE name = 'input_hash'").get();
    return (row as { value: string } | undefined)?.value;
  } finally {
    database.close();
  }
}

export function openWorkspace(outputDirectory: string): Workspace {
  const buildDirectory = path.resolve(outputDirectory, '.build');
  const scratchDirectory = path.join(buildDirectory, 'scratch');
  mkdirSync(scratchDirectory, { recursive: true });
  const lock = acquireLock(path.join(buildDirectory, 'lock'));

  const getPublishedPath = (name: TilesetName): string =>
    path.resolve(outputDirectory, `${name}.mbtiles`);
  const getDraftPath = (name: TilesetName): string => path.join(buildDirectory, `${name}.mbtiles`);
  const readPublishedHash: Workspace['readPublishedHash'] = (name) =>
    runWithFilePathInErrors(getPublishedPath(name), () => readInputHash(getPublishedPath(name)));

  return {
    checksumCachePath: path.join(buildDirectory, 'checksums.sqlite'),
    elevationCachePath: path.join(buildDirectory, 'elevation.mbtiles'),
    featureCachePath: path.join(buildDirectory, 'features.sqlite'),
    scratchDirectory,
    readPublishedHash,
    async openDraft(name) {
      if (!existsSync(getDraftPath(name)) && (await readPublishedHash(name))) {
        // Renamed afterwards, so that an interrupted copy is never taken for a draft.
        const copyPath = path.join(scratchDirectory, name);
        await copyFile(getPublishedPath(name), copyPath, constants.COPYFILE_FICLONE);
        await rename(copyPath, getDraftPath(name));
      }
      return openTileStore(getDraftPath(name));
    },
    publishDraft: (name) => rename(getDraftPath(name), getPublishedPath(name)),
    close() {
      rmSync(scratchDirectory, { recursive: true });
      lock.close();
    },
  };
}
