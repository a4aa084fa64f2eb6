import { createHash } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { glob } from 'tinyglobby';
import { runWithFilePathInErrors } from '../fileErrors';
import { type ManifestSource, parseManifest } from './manifest';
import { findSidecarFiles } from './vector/sidecarFiles';

/** Increment this when the same input gives different tiles, so that the next build redoes them. */
const TILE_FORMAT_VERSION = 3;

type SourceType = ManifestSource['type'];

/** One file of a manifest entry. `hash` changes whenever the file or the entry does. */
export type Source<Type extends SourceType = SourceType> = Extract<
  ManifestSource,
  { type: Type }
> & {
  hash: string;
};
export type RasterSource = Source<'elevation' | 'imagery'>;
export type VectorSource = Source<Exclude<SourceType, RasterSource['type']>>;

/** Returns a hash of `values`, which must be serializable as JSON, and of the tile format. */
export function hashInputs(values: unknown[]): string {
  return createHash('sha256')
    .update(JSON.stringify([TILE_FORMAT_VERSION, values]))
    .digest('hex')
    .slice(0, 24);
}

/** Returns a hash that identifies `inputs` and their order. */
export function combineHashes(inputs: { hash: string }[]): string {
  return hashInputs(inputs.map(({ hash }) => hash));
}

/** Uses size and modification time: reading a state's imagery only to hash it would take hours. */
function hashSource(entry: ManifestSource): string {
  const fileVersions = [entry.path, ...Object.values(findSidecarFiles(entry.path))]
    .map((filePath) => statSync(filePath))
    .map(({ size, mtimeMs }) => [size, mtimeMs]);
  return hashInputs([entry, fileVersions]);
}

async function findFiles(pattern: string, directory: string): Promise<string[]> {
  const literalPath = path.resolve(directory, pattern);
  if (existsSync(literalPath)) return [literalPath];
  const filePaths = await glob(pattern, { cwd: directory, absolute: true });
  if (filePaths.length === 0) throw new Error(`no file matches path "${pattern}"`);
  return filePaths.toSorted();
}

async function loadManifestSources(manifestPath: string): Promise<Source[]> {
  const sources: Source[] = [];
  const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(manifestPath));
  for (const entry of parseManifest(text)) {
    for (const filePath of await findFiles(entry.path, path.dirname(manifestPath))) {
      const fileEntry = { ...entry, path: filePath };
      sources.push({ ...fileEntry, hash: hashSource(fileEntry) });
    }
  }
  return sources;
}

/** Returns the files of all manifests in order. An entry that several of them share counts once. */
export async function loadSources(manifestPaths: string[]): Promise<Source[]> {
  const sourcesByHash = new Map<string, Source>();
  for (const manifestPath of manifestPaths) {
    const sources = await runWithFilePathInErrors(manifestPath, () =>
      loadManifestSources(manifestPath),
    );
    for (const source of sources) sourcesByHash.set(source.hash, source);
  }
  return [...sourcesByHash.values()];
}
