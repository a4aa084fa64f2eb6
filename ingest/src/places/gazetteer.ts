import type { Place } from '@sidehill/core/search';
import { isGeoNamesFile, readGeoNamesPlaces } from './geoNames';
import { readGnisFeatures } from './gnis';
import { getGnisKind } from './kinds';

/** Streams the places of a GNIS or GeoNames file, detecting the format from the content. */
export async function* readGazetteer(filePath: string): AsyncGenerator<Place> {
  const readPlaces = (await isGeoNamesFile(filePath)) ? readGeoNamesPlaces : readGnisPlaces;
  yield* readPlaces(filePath);
}

async function* readGnisPlaces(filePath: string): AsyncGenerator<Place> {
  for await (const feature of readGnisFeatures(filePath)) {
    yield {
      id: `gnis:${feature.featureId}`,
      name: feature.name,
      kind: getGnisKind(feature.featureClass),
      county: feature.county,
      region: feature.state,
      lat: feature.lat,
      lon: feature.lon,
    };
  }
}
