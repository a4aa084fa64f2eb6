import { gunzipSync } from 'node:zlib';
import { PbfReader, PbfWriter } from 'pbf';

const TILE_LAYER_FIELD = 3;
const LAYER_NAME_FIELD = 1;

export interface EncodedLayer {
  name: string;
  bytes: Uint8Array;
}

/** Returns the layers of a stored vector tile without decoding any feature. */
export function splitLayers(gzippedTile: Uint8Array): EncodedLayer[] {
  const reader = new PbfReader(gunzipSync(gzippedTile));
  const layers: EncodedLayer[] = [];
  while (reader.nextField()) {
    const bytes = reader.readBytes();
    layers.push({ name: readLayerName(bytes), bytes });
  }
  return layers;
}

/** Returns an uncompressed vector tile. */
export function joinLayers(layers: EncodedLayer[]): Uint8Array {
  const writer = new PbfWriter();
  for (const { bytes } of layers) writer.writeBytesField(TILE_LAYER_FIELD, bytes);
  return writer.finish();
}

function readLayerName(layer: Uint8Array): string {
  const reader = new PbfReader(layer);
  for (let field = reader.nextField(); field; field = reader.nextField()) {
    if (field === LAYER_NAME_FIELD) return reader.readString();
  }
  throw new Error('A vector tile layer has no name');
}
