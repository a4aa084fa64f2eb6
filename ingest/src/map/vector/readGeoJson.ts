import { JSONParser, TokenizerError, TokenParserError } from '@streamparser/json';
import type { Feature } from 'geojson';
import { convertGeoKeysToCrs, createProjection } from '../crs';
import { reprojectFeature } from './reprojectFeature';

const DEFAULT_CRS = 'WGS84';
const MEMBER_PATHS = [
  '$.type',
  '$.crs',
  '$.geometryType',
  '$.features.*',
  '$.exceededTransferLimit',
  '$.properties.exceededTransferLimit',
];

/** RFC 7946 removed this member, but ArcGIS and GDAL still write it for projected coordinates. */
interface LegacyCrs {
  properties?: { name?: string };
}

function convertLegacyCrs(crs: LegacyCrs | null): string {
  const epsgCode = crs?.properties?.name?.match(/EPSG.*:(\d+)$/)?.[1];
  return epsgCode ? convertGeoKeysToCrs({ ProjectedCSTypeGeoKey: Number(epsgCode) }) : DEFAULT_CRS;
}

/** Streams the features of a FeatureCollection, which may be larger than the longest string. */
export async function* readGeoJson(
  chunks: AsyncIterable<Uint8Array | string>,
): AsyncGenerator<Feature> {
  let projection = createProjection(DEFAULT_CRS);
  const features: Feature[] = [];
  const parser = new JSONParser({ paths: MEMBER_PATHS, keepStack: false });
  parser.onValue = ({ key, value }) => {
    if (typeof key === 'number') {
      features.push(reprojectFeature(value as unknown as Feature, projection));
    } else if (key === 'crs') {
      projection = createProjection(convertLegacyCrs(value as LegacyCrs | null));
    } else if (key === 'type' && value !== 'FeatureCollection') {
      throw new Error(`the GeoJSON type must be "FeatureCollection", not ${JSON.stringify(value)}`);
    } else if (key === 'geometryType') {
      throw new Error('the file is Esri JSON; repeat the ArcGIS query with f=geojson');
    } else if (value === true) {
      throw new Error(`${key} is true: the ArcGIS query returned only some of the features`);
    }
  };
  parser.onError = (error) => {
    const isSyntaxError = error instanceof TokenizerError || error instanceof TokenParserError;
    throw isSyntaxError ? new Error(`not valid JSON: ${error.message}`, { cause: error }) : error;
  };

  for await (const chunk of chunks) {
    parser.write(chunk);
    yield* features.splice(0);
  }
  if (!parser.isEnded) throw new Error('the file ends before its JSON is complete');
}
