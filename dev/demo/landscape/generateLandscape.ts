import { routeDrainage } from './drainage';
import type { Grid } from './grid';
import { carveLakes, type Lake } from './lakes';
import {
  generateHuntingUnits,
  generateParcels,
  generateSections,
  type NamedArea,
  type Parcel,
} from './land';
import { buildTown, findLandmarks, findPeaks, type Town } from './places';
import { generateRoutes, type Routes } from './routes';
import type { Site } from './sites';
import { type StreamReach, traceStreams } from './streams';
import { generateTerrain } from './terrain';
import { generateVegetation, type Vegetation } from './vegetation';

export interface Landscape extends Vegetation, Routes {
  terrain: Grid;
  lakes: Lake[];
  streams: StreamReach[];
  peaks: Site[];
  springs: Site[];
  meadows: Site[];
  ridges: Site[];
  town: Town;
  parcels: Parcel[];
  huntingUnits: NamedArea[];
  sections: NamedArea[];
}

/** Returns a synthetic landscape on a grid of `gridSize` cells a side. It is deterministic. */
export function generateLandscape(gridSize: number): Landscape {
  const terrain = generateTerrain(gridSize);
  const lakes = carveLakes(terrain);
  const drainage = routeDrainage(terrain);
  const streams = traceStreams(terrain, drainage);
  const { moisture, canopy } = generateVegetation(terrain, drainage);
  const peaks = findPeaks(terrain);
  const { roads, trails, powerLine } = generateRoutes({ terrain, moisture, streams, lakes, peaks });
  const highway = roads[0]!.line;
  return {
    terrain,
    lakes,
    streams,
    moisture,
    canopy,
    peaks,
    roads,
    trails,
    powerLine,
    ...findLandmarks(terrain, drainage, canopy),
    town: buildTown(highway),
    parcels: generateParcels(),
    huntingUnits: generateHuntingUnits(highway),
    sections: generateSections(),
  };
}
