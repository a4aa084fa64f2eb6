import { type BoundingBox, mergeBounds } from '@sidehill/core/geodesy';
import type { TilesetName, VectorLayerName, VectorLayerProperties } from '@sidehill/core/tiles';
import { hashTileset } from './inputHashes';

type FieldType = 'String' | 'Number' | 'Boolean';

const VECTOR_LAYER_FIELDS: {
  [Layer in VectorLayerName]: Record<keyof VectorLayerProperties[Layer], FieldType>;
} = {
  contour_ft: { elevation: 'Number', isIndex: 'Boolean' },
  contour_m: { elevation: 'Number', isIndex: 'Boolean' },
  elevation_mask: {},
  road: {
    class: 'String',
    name: 'String',
    number: 'String',
    season: 'String',
    restriction: 'String',
  },
  trail: { name: 'String' },
  infrastructure: { class: 'String' },
  stream: { class: 'String', name: 'String' },
  water: { name: 'String' },
  water_label: { kind: 'String', name: 'String', radiusM: 'Number' },
  landcover: { class: 'String' },
  building: {},
  land: { class: 'String', name: 'String', access: 'String', source: 'String' },
  hunting_unit: { name: 'String', source: 'String' },
  section: { name: 'String' },
  section_label: { name: 'String' },
  baseline: {
    layer: 'String',
    class: 'String',
    name: 'String',
    access: 'String',
    source: 'String',
  },
  place: { kind: 'String', name: 'String', elevationM: 'Number' },
};

const FORMAT_METADATA: Record<TilesetName, Record<string, string>> = {
  satellite: { format: 'webp' },
  terrain: { format: 'png', encoding: 'terrarium' },
  topo: {
    format: 'pbf',
    json: JSON.stringify({
      vector_layers: Object.entries(VECTOR_LAYER_FIELDS).map(([id, fields]) => ({ id, fields })),
    }),
  },
};

export interface TilesetInput {
  hash: string;
  bounds: BoundingBox;
  attribution?: string;
}

/** Returns the MBTiles metadata of a tileset that is built from `inputs`. */
export function createMetadata(
  name: TilesetName,
  inputs: TilesetInput[],
  maxZoom: number,
): Record<string, string> {
  const credits = new Set(inputs.flatMap(({ attribution }) => attribution?.split(', ') ?? []));
  return {
    name,
    ...FORMAT_METADATA[name],
    bounds: mergeBounds(inputs.map(({ bounds }) => bounds)).join(','),
    minzoom: '0',
    maxzoom: String(maxZoom),
    attribution: [...credits].join(', '),
    input_hash: hashTileset(name, inputs),
  };
}
