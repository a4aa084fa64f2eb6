import '../../configureZod';
import {
  addPhotoMarkers,
  checkImportFileSize,
  type ImportResult,
  parseImportFiles,
} from '@sidehill/core/import';
import { expose } from 'comlink';
import { encodeImportedPhotos } from './encodeImportedPhotos';

async function parseFiles(
  files: File[],
  onProgress: (fraction: number) => void,
): Promise<ImportResult> {
  checkImportFileSize(files.reduce((sum, { size }) => sum + size, 0));
  const contents = await Promise.all(
    files.map(async (file) => ({
      name: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
  return addPhotoMarkers(await encodeImportedPhotos(parseImportFiles(contents, onProgress)));
}

export type ParseFiles = typeof parseFiles;

expose(parseFiles);
