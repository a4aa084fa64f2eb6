import { createReadStream } from 'node:fs';
import path from 'node:path';
import { coordAll, flattenEach } from '@turf/meta';
import type { Feature, Geometry } from 'geojson';
import { readOsmFeatures } from '../osm/readOsmFeatures';
import type { VectorSource } from '../sources';
import { LAYER_GEOMETRY_TYPES, type MapFeature } from '../topo/mapFeature';
import { type AttributeSource, classifyAttributes } from './classifyAttributes';
import { readDataset } from './readDataset';
import { readGeoJson } from './readGeoJson';
import { readGnisPlaces } from './readGnisPlaces';

/** More than this many unmapped values means that the manifest names the wrong attribute. */
const MAX_UNMAPPED_VALUE_COUNT = 50;

/** Returns the points, lines and polygons of a feature, whose geometry may be null or empty. */
function listParts(feature: Feature): Geometry[] {
  const parts: Geometry[] = [];
  if (feature.geometry) flattenEach(feature, (part) => void parts.push(part.geometry));
  return parts.filter((part) => coordAll(part).length > 0);
}

function assertFieldsExist(source: AttributeSource, attributeNames: Set<string>): void {
  for (const [option, field] of Object.entries(source)) {
    if (option.endsWith('Field') && typeof field === 'string' && !attributeNames.has(field)) {
      throw new Error(
        `${option} "${field}" is not among the attributes: ${[...attributeNames].join(', ')}`,
      );
    }
  }
}

async function* classifyFeatures(
  source: AttributeSource,
  features: AsyncIterable<Feature>,
): AsyncGenerator<MapFeature> {
  const attributeNames = new Set<string>();
  const unmappedValues = new Set<string>();
  let hasFeatures = false;
  for await (const feature of features) {
    hasFeatures = true;
    const attributes = feature.properties ?? {};
    for (const attributeName of Object.keys(attributes)) attributeNames.add(attributeName);
    const classification = classifyAttributes(source, attributes, unmappedValues);
    if (unmappedValues.size >= MAX_UNMAPPED_VALUE_COUNT) break;
    if (!classification) continue;

    const expectedType = LAYER_GEOMETRY_TYPES[classification.layer];
    for (const geometry of listParts(feature)) {
      if (geometry.type === expectedType) yield { ...classification, geometry };
      // Clipping and repair leave stray parts of a lower dimension in a collection.
      else if (feature.geometry.type !== 'GeometryCollection') {
        throw new Error(
          `a ${source.type} source needs ${expectedType} geometry, not ${geometry.type}`,
        );
      }
    }
  }
  if (hasFeatures) assertFieldsExist(source, attributeNames);
  if (unmappedValues.size > 0) {
    throw new Error(
      `classMapping or accessMapping does not cover ${[...unmappedValues].join(', ')}`,
    );
  }
}

/** Streams the features of any vector source, with multi-part geometries split into their parts. */
export function readMapFeatures(
  source: VectorSource,
  scratchDirectory: string,
): AsyncIterable<MapFeature> {
  if (source.type === 'osm') return readOsmFeatures(source.path, scratchDirectory);
  const extension = path.extname(source.path).toLowerCase();
  const isGnisFile = extension === '.txt' || (extension === '.zip' && !('nameField' in source));
  if (source.type === 'places' && isGnisFile) return readGnisPlaces(source.path);
  switch (extension) {
    case '.geojson':
    case '.json':
      return classifyFeatures(source, readGeoJson(createReadStream(source.path)));
    case '.shp':
    case '.gpkg':
    case '.gdb':
    case '.zip':
      return classifyFeatures(source, readDataset(source.path, source.layer, scratchDirectory));
    default:
      throw new Error(
        `a ${source.type} source must be .geojson, .json, .shp, .gpkg, .gdb or .zip, not "${extension}"`,
      );
  }
}
