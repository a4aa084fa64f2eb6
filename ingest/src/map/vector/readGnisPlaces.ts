import type { PlaceKind } from '@sidehill/core/tiles';
import { readGnisFeatures } from '../../places/gnis';
import type { MapFeature } from '../topo/mapFeature';

/**
 * Other classes, such as schools and census areas, are left off the map. So are streams: GNIS
 * locates one at its mouth, where its name would label the river or lake that it enters.
 */
const FEATURE_CLASSES: [PlaceKind, string[]][] = [
  ['town', ['Populated Place']],
  ['peak', ['Summit']],
  ['pass', ['Gap']],
  ['ridge', ['Ridge', 'Range']],
  ['valley', ['Valley', 'Basin', 'Arroyo']],
  ['landform', ['Flat', 'Bench', 'Plain', 'Slope', 'Cliff', 'Pillar', 'Arch', 'Crater']],
  ['landform', ['Glacier', 'Island', 'Cape', 'Lava']],
  ['lake', ['Lake', 'Reservoir', 'Bay', 'Swamp']],
  ['spring', ['Spring']],
  ['waterfall', ['Falls']],
  ['other', ['Area', 'Woods', 'Crossing', 'Locale', 'Mine']],
];

/** GNIS marks a feature that no longer exists with this suffix. */
const HISTORICAL_SUFFIX = '(historical)';

export async function* readGnisPlaces(filePath: string): AsyncGenerator<MapFeature> {
  for await (const { featureClass, name, lon, lat, elevationM } of readGnisFeatures(filePath)) {
    const kind = FEATURE_CLASSES.find(([, classes]) => classes.includes(featureClass))?.[0];
    if (!kind || name.endsWith(HISTORICAL_SUFFIX)) continue;
    const hasElevation = kind === 'peak' || kind === 'pass';
    yield {
      layer: 'place',
      properties: { kind, name, elevationM: hasElevation ? (elevationM ?? undefined) : undefined },
      geometry: { type: 'Point', coordinates: [lon, lat] },
    };
  }
}
