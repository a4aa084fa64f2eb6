import { createReadStream } from 'node:fs';
import { JSONParser } from '@streamparser/json';
import type { Feature } from 'geojson';
import { convertGeoKeysToCrs, createProjection } from '../crs';
import { reprojectFeature } from './reprojectFeature';

const DEFAULT_CRS = 'WGS84';

/** RFC 7946 removed this member, but ArcGIS and GDAL still write it for projected coordinates. */
interface LegacyCrs {
  properties?: { name?: string };
}

function convertLegacyCrs(crs: LegacyCrs | null): string {
  const epsgCode = crs?.properties?.name?.match(/EPSG.*:(\d+)$/)?.[1];
  return epsgCode ? convertGeoKeysToCrs({ ProjectedCSTypeGeoKey: Number(epsgCode) }) : DEFAULT_CRS;
}

/** Streams the features of a FeatureCollection, which may be larger than the longest string. */
export async function* readGeoJson(filePath: string): AsyncGenerator<Feature> {
  let projection = createProjection(DEFAULT_CRS);
  const features: Feature[] = [];
  const parser = new JSONParser({ paths: ['$.crs', '$.features.*'], keepStack: false });
  parser.onValue = ({ key, value }) => {
    if (key === 'crs') projection = createProjection(convertLegacyCrs(value as LegacyCrs | null));
    else features.push(reprojectFeature(value as unknown as Feature, projection));
  };

  for await (const chunk of createReadStream(filePath)) {
    parser.write(chunk as Buffer);
    yield* features.splice(0);
  }
  if (!parser.isEnded) throw new Error('the file ends before its JSON is complete');
}
