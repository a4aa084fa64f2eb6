import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';

const SIGNATURE = 'OSMHeader';
const SIGNATURE_END_OFFSET = 32;

export type OsmTags = Partial<Record<string, string>>;

export interface OsmNode {
  type: 'node';
  id: number;
  tags?: OsmTags;
  lon: number;
  lat: number;
}

export interface OsmWay {
  type: 'way';
  id: number;
  tags?: OsmTags;
  refs: number[];
}

export interface OsmRelation {
  type: 'relation';
  tags?: OsmTags;
  members: { type: string; ref: number; role: string }[];
}

/** The file's header has no `type`. */
export type OsmElement = OsmNode | OsmWay | OsmRelation | { type?: undefined; tags?: undefined };

/** Streams an `.osm.pbf` file one block, of about 8,000 elements, at a time. */
export async function* readOsmElements(filePath: string): AsyncGenerator<OsmElement[]> {
  const firstBytes = await buffer(createReadStream(filePath, { end: SIGNATURE_END_OFFSET }));
  if (!firstBytes.includes(SIGNATURE)) throw new Error('not an OpenStreetMap PBF file');

  // Not piped: the parser throws from `write`, which inside a pipe is an uncaught exception.
  const parser = new OSMTransform();
  for await (const chunk of createReadStream(filePath)) {
    parser.write(chunk);
    while (parser.readableLength > 0) yield parser.read() as OsmElement[];
  }
  await finished(parser.end().resume()).catch((error: unknown) => {
    throw new Error('the file is truncated', { cause: error });
  });
}
