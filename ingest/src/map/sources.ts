import { existsSync, readdirSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { glob } from 'tinyglobby';
import { runWithFilePathInErrors } from '../fileErrors';
import { type ChecksumOptions, loadChecksums } from './build/checksums';
import { FORMAT_VERSIONS, hashInputs } from './build/inputHashes';
import { type ManifestSource, parseManifest } from './manifest';

const SHAPEFILE_EXTENSIONS = ['.shp', '.shx', '.dbf', '.prj', '.cpg'];

type SourceType = ManifestSource['type'];

/** One file of a manifest entry. `hash` identifies its contents and the settings of its tiles. */
export type Source<Type extends SourceType = SourceType> = Extract<
  ManifestSource,
  { type: Type }
> & {
  hash: string;
};
export type RasterSource = Source<'elevation' | 'imagery'>;
export type VectorSource = Source<Exclude<SourceType, RasterSource['type']>>;

/** A shapefile and a file geodatabase each consist of several files. */
function listSourceFiles({ path: sourcePath }: ManifestSource): string[] {
  const { dir, name, ext } = path.parse(sourcePath);
  if (ext.toLowerCase() === '.shp') {
    return SHAPEFILE_EXTENSIONS.flatMap((extension) => [extension, extension.toUpperCase()])
      .map((extension) => path.join(dir, name + extension))
      .filter((filePath) => existsSync(filePath));
  }
  if (!statSync(sourcePath).isDirectory()) return [sourcePath];
  if (ext.toLowerCase() !== '.gdb') {
    throw new Error(`${sourcePath}: the path is a directory; select its files with a glob`);
  }
  return readdirSync(sourcePath)
    .toSorted()
    .map((fileName) => path.join(sourcePath, fileName));
}

/** Returns the settings that affect the entry's tiles, which the file's directory never does. */
function listTileSettings(entry: ManifestSource): unknown[] {
  switch (entry.type) {
    case 'imagery':
      return [FORMAT_VERSIONS.satellite, entry.type];
    case 'elevation':
      return [FORMAT_VERSIONS.terrain, entry.type, entry.elevationUnit];
    default:
      return [FORMAT_VERSIONS.topo, { ...entry, path: path.basename(entry.path) }];
  }
}

async function findFiles(pattern: string, directory: string): Promise<string[]> {
  const literalPath = path.resolve(directory, pattern);
  if (existsSync(literalPath)) return [literalPath];
  const matches = await glob(pattern, {
    cwd: directory,
    onlyFiles: false,
    expandDirectories: false,
  });
  const filePaths = matches
    .filter((match) => !match.endsWith('/') || match.toLowerCase().endsWith('.gdb/'))
    .map((match) => path.resolve(directory, match));
  if (filePaths.length === 0) throw new Error(`no file matches path "${pattern}"`);
  return filePaths.toSorted();
}

/** Returns one entry for each file, with an absolute path. */
async function readManifest(manifestPath: string): Promise<ManifestSource[]> {
  const entries: ManifestSource[] = [];
  const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(manifestPath));
  for (const entry of parseManifest(text)) {
    for (const filePath of await findFiles(entry.path, path.dirname(manifestPath))) {
      entries.push({ ...entry, path: filePath });
    }
  }
  return entries;
}

/** Returns the files of all manifests in order. An entry that several of them share counts once. */
export async function loadSources(
  manifestPaths: string[],
  checksumOptions: ChecksumOptions = {},
): Promise<Source[]> {
  const manifests = await Promise.all(
    manifestPaths.map((filePath) =>
      runWithFilePathInErrors(filePath, () => readManifest(filePath)),
    ),
  );
  const entries = manifests.flat();
  const checksums = await loadChecksums(entries.flatMap(listSourceFiles), checksumOptions);

  const sourcesByHash = new Map<string, Source>();
  for (const entry of entries) {
    const fileChecksums = listSourceFiles(entry).map((filePath) => checksums.get(filePath));
    const hash = hashInputs([listTileSettings(entry), fileChecksums]);
    if (!sourcesByHash.has(hash)) sourcesByHash.set(hash, { ...entry, hash });
  }
  return [...sourcesByHash.values()];
}
