import '../../configureZod';
import {
  addPhotoMarkers,
  checkImportFileSize,
  type ImportResult,
  parseImportFile,
} from '@sidehill/core/import';
import { expose } from 'comlink';
import { encodeImportedPhotos } from './encodeImportedPhotos';

async function parseFile(
  file: File,
  onProgress: (fraction: number) => void,
): Promise<ImportResult> {
  checkImportFileSize(file.size);
  const bytes = new Uint8Array(await file.arrayBuffer());
  return addPhotoMarkers(await encodeImportedPhotos(parseImportFile(bytes, onProgress)));
}

export type ParseFile = typeof parseFile;

expose(parseFile);
