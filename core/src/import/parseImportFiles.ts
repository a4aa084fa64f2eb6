import { RECORD_TYPES } from '../records';
import { formatKey } from '../sync';
import { excludeExistingRecords } from './duplicates';
import { ImportError } from './errors';
import { parseImportFile } from './parseImportFile';
import type { ImportResult, ImportWarning } from './result';

const REPEATED_RECORD_REASON = 'Another of these files has it too.';

/**
 * Reads `files` into one result. Among several, a file that cannot be imported becomes a warning.
 * @param onProgress Receives the fraction of the input that has been read.
 * @throws ImportError if there is one file and it cannot be imported.
 */
export function parseImportFiles(
  files: { name: string; bytes: Uint8Array }[],
  onProgress?: (fraction: number) => void,
): ImportResult {
  const results: ImportResult[] = [];
  const fileWarnings: ImportWarning[] = [];
  files.forEach(({ name, bytes }, index) => {
    try {
      results.push(
        parseImportFile(bytes, (fraction) => onProgress?.((index + fraction) / files.length)),
      );
    } catch (error) {
      if (files.length === 1 || !(error instanceof ImportError)) throw error;
      fileWarnings.push({ kind: 'skipped', subject: name, reason: error.message });
    }
  });

  // onX writes a track as a line in KML, so files with tracks take precedence.
  const merged = mergeResults(
    results.sort((left, right) => right.tracks.length - left.tracks.length),
  );
  return { ...merged, warnings: [...fileWarnings, ...merged.warnings] };
}

/** A record that several results hold is taken from the first. */
function mergeResults(results: ImportResult[]): ImportResult {
  const keys = new Set<string>();
  const parts = results.map((result) => {
    const part = excludeExistingRecords(
      result,
      (key) => keys.has(formatKey(key)),
      REPEATED_RECORD_REASON,
    );
    for (const type of RECORD_TYPES) {
      for (const { id } of part[`${type}s`]) keys.add(formatKey({ type, id }));
    }
    return part;
  });
  return {
    markers: parts.flatMap(({ markers }) => markers),
    tracks: parts.flatMap(({ tracks }) => tracks),
    shapes: parts.flatMap(({ shapes }) => shapes),
    favorites: parts.flatMap(({ favorites }) => favorites),
    lineTracks: parts.flatMap(({ lineTracks }) => lineTracks),
    photos: parts.flatMap(({ photos }) => photos),
    warnings: parts.flatMap(({ warnings }) => warnings),
  };
}
