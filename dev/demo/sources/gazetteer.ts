import type { Landscape } from '../landscape/generateLandscape';
import type { Site } from '../landscape/sites';
import type { Georeference } from './georeference';

const HEADER =
  'feature_id|feature_name|feature_class|county_name|state_name|prim_lat_dec|prim_long_dec';

/** Above every real GNIS id, so that both can be loaded into one database. */
const FIRST_FEATURE_ID = 90_000_000;

/** Returns the landscape's names in the format of a GNIS Domestic Names file. */
export function formatGazetteer(landscape: Landscape, { locatePoint }: Georeference): string {
  const sitesByClass: Record<string, Site[]> = {
    'Populated Place': [landscape.town],
    Summit: landscape.peaks,
    Lake: landscape.lakes,
    Spring: landscape.springs,
    Flat: landscape.meadows,
    Ridge: landscape.ridges,
    Stream: landscape.streams.flatMap(({ name, line }) =>
      name ? { name, point: line[Math.floor(line.length / 2)]! } : [],
    ),
  };
  const rows = Object.entries(sitesByClass)
    .flatMap(([featureClass, sites]) => sites.map((site) => ({ ...site, featureClass })))
    .map(({ name, point, featureClass }, index) => {
      const [lon, lat] = locatePoint(point).map((degrees) => degrees.toFixed(7));
      return [FIRST_FEATURE_ID + index, name, featureClass, 'Larkin', 'Demo', lat, lon].join('|');
    });
  return `${[HEADER, ...rows].join('\n')}\n`;
}
