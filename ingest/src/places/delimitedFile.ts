import { createReadStream } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { type Options, parse } from 'csv-parse';
import StreamZip from 'node-stream-zip';

const MAX_ROW_BYTE_COUNT = 100_000;

export interface Row {
  fields: string[];
  lineNumber: number;
}

/** Streams the non-blank rows of a delimited text file, or of the data file in a ZIP archive. */
export async function* readRows(
  filePath: string,
  dialect: Pick<Options, 'delimiter' | 'quote'>,
): AsyncGenerator<Row> {
  const isZip = path.extname(filePath).toLowerCase() === '.zip';
  const archive = isZip ? new StreamZip.async({ file: filePath }) : undefined;
  const parser = parse({
    ...dialect,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_quotes: true,
    relax_column_count: true,
    max_record_size: MAX_ROW_BYTE_COUNT,
  });
  try {
    const bytes = archive ? await openDataEntry(archive) : createReadStream(filePath);
    let lineNumber = 0;
    for await (const rawFields of bytes.compose(parser) as AsyncIterable<string[]>) {
      const fields = rawFields.map((field) => field.trim());
      lineNumber += 1;
      if (fields.some((field) => field !== '')) yield { fields, lineNumber };
    }
  } finally {
    await archive?.close();
  }
}

/** Returns the first non-blank line, which identifies the layout and the delimiter. */
export async function readFirstLine(filePath: string): Promise<string> {
  for await (const { fields } of readRows(filePath, { delimiter: '|', quote: false })) {
    return fields.join('|');
  }
  throw new Error('the file is empty');
}

/** Opens the largest text file, because the publishers' archives also hold a readme. */
async function openDataEntry(archive: StreamZip.StreamZipAsync): Promise<Readable> {
  const [entry] = Object.values(await archive.entries())
    .filter(({ name }) => name.toLowerCase().endsWith('.txt'))
    .sort((left, right) => right.size - left.size);
  if (!entry) throw new Error('the archive holds no .txt file');
  return Readable.from(await archive.stream(entry));
}
