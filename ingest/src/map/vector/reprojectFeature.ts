import { coordEach } from '@turf/meta';
import type { Feature } from 'geojson';
import type { Projection } from '../crs';

/** Converts the coordinates of `feature` to longitude and latitude in place, and returns it. */
export function reprojectFeature(feature: Feature, projection: Projection): Feature {
  coordEach(feature, (position) => {
    [position[0], position[1]] = projection.toLonLat(position[0]!, position[1]!);
  });
  return feature;
}
