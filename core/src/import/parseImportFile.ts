import { extractContents } from './archive';
import { ImportError } from './errors';
import type { FormatReader, SourceDocument } from './features';
import { createGpxReader } from './gpx';
import { createKmlReader } from './kml';
import { checkImportFileSize } from './limits';
import type { ImportResult, ImportWarning } from './result';
import { buildImportResult } from './resultBuilder';
import { parseXml } from './xml';

const UNKNOWN_FORMAT_MESSAGE = "This isn't a GPX, KML or KMZ file.";
const MAX_QUOTED_WARNING_COUNT = 3;
const TRUNCATION_WARNING: ImportWarning = {
  kind: 'skipped',
  subject: 'The end of the file',
  reason: 'It is missing, so some of your data may be too. Export the file again.',
};

/**
 * Reads a GPX, KML or KMZ file, whose format is detected from its content.
 * @param onProgress Receives the fraction of the input that has been read.
 * @throws ImportError if the file is unreadable, exceeds a limit or holds nothing to import.
 */
export function parseImportFile(
  bytes: Uint8Array,
  onProgress?: (fraction: number) => void,
): ImportResult {
  checkImportFileSize(bytes.length);
  if (bytes.length === 0) throw new ImportError('This file is empty.');

  const { documents, imagesByPath } = extractContents(bytes);
  const totalByteCount = documents.reduce((sum, document) => sum + document.length, 0);
  let readByteCount = 0;

  function reportProgress(byteCount: number): void {
    readByteCount += byteCount;
    onProgress?.(readByteCount / totalByteCount);
  }

  const result = buildImportResult(
    documents.map((document) => readDocument(document, documents.length > 1, reportProgress)),
    imagesByPath,
  );
  checkHasRecords(result);
  return result;
}

function readDocument(
  bytes: Uint8Array,
  hasOtherDocuments: boolean,
  onBytesRead: (byteCount: number) => void,
): SourceDocument {
  let reader: FormatReader | undefined;
  const isComplete = parseXml(bytes, {
    onRootStart: (name) => (reader ??= createReader(name, hasOtherDocuments)),
    consumeElement: (element) => reader?.consumeElement(element) ?? false,
    onBytesRead,
  });
  if (reader === undefined) throw new ImportError(UNKNOWN_FORMAT_MESSAGE);
  const { features, warnings } = reader.finishDocument();
  return { features, warnings: isComplete ? warnings : [TRUNCATION_WARNING, ...warnings] };
}

function createReader(rootName: string, hasOtherDocuments: boolean): FormatReader {
  if (rootName === 'gpx') return createGpxReader();
  // Google Earth also opens a document without its `kml` element.
  if (['kml', 'Document', 'Folder', 'Placemark'].includes(rootName))
    return createKmlReader(hasOtherDocuments);
  throw new ImportError(UNKNOWN_FORMAT_MESSAGE);
}

function checkHasRecords({ markers, tracks, shapes, favorites, warnings }: ImportResult): void {
  if ([markers, tracks, shapes, favorites].some((records) => records.length > 0)) return;
  const explanations = warnings
    .slice(0, MAX_QUOTED_WARNING_COUNT)
    .map(({ subject, reason }) => `${subject}: ${reason}`);
  throw new ImportError(
    ['This file has no markers, tracks or shapes to import.', ...explanations].join(' '),
  );
}
