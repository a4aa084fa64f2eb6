import '../../configureZod';
import { checkImportFileSize, type ImportResult, parseImportFile } from '@sidehill/core/import';
import { expose } from 'comlink';

async function parseFile(
  file: File,
  onProgress: (fraction: number) => void,
): Promise<ImportResult> {
  checkImportFileSize(file.size);
  return parseImportFile(new Uint8Array(await file.arrayBuffer()), onProgress);
}

export type ParseFile = typeof parseFile;

expose(parseFile);
