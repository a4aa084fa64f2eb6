import { coordEach } from '@turf/meta';
import type { Feature } from 'geojson';
import type { Projection } from '../crs';

const MAX_QUOTED_LENGTH = 200;

/**
 * Converts the coordinates of `feature` to longitude and latitude in place, and returns it.
 * @throws Error that quotes the feature's attributes, by which an operator can find it.
 */
export function reprojectFeature(feature: Feature, projection: Projection): Feature {
  try {
    coordEach(feature, (position) => {
      [position[0], position[1]] = projection.toLonLat(position[0]!, position[1]!);
    });
  } catch (cause) {
    const attributes = JSON.stringify(feature.properties ?? {}).slice(0, MAX_QUOTED_LENGTH);
    throw new Error(`invalid geometry in the feature ${attributes}: ${(cause as Error).message}`, {
      cause,
    });
  }
  return feature;
}
