import type { RoadClass } from '@sidehill/core/tiles';
import { getRiverY } from './drainage';
import { blurGrid, createGrid, type Grid, LANDSCAPE_WIDTH_M, type Point } from './grid';
import type { Lake } from './lakes';
import { createFractalNoise } from './noise';
import { createRouteNetwork } from './pathfinding';
import type { Site } from './sites';
import type { StreamReach } from './streams';

const PREFERRED_GRADES = { major: 0.05, minor: 0.13, track: 0.17, trail: 0.26 };
const CREEK_ROAD_CLASSES: RoadClass[] = [
  'minor',
  'minor',
  'track',
  'minor',
  'track',
  'track',
  'track',
];
const SUMMIT_TRAIL_COUNT = 6;
const LAKE_RESISTANCE = 60;

const sampleGroundResistance = createFractalNoise(40, 700, 2);

export interface Route {
  name: string;
  line: Point[];
}

export interface Routes {
  /** The highway comes first. */
  roads: (Route & { class: RoadClass; season?: string })[];
  trails: Route[];
  powerLine: Point[];
}

interface RouteInputs {
  terrain: Grid;
  moisture: Grid;
  streams: StreamReach[];
  lakes: Lake[];
  peaks: Site[];
}

/** Routes a highway along the river, roads up its largest creeks, and trails to lakes and summits. */
export function generateRoutes({ terrain, moisture, streams, lakes, peaks }: RouteInputs): Routes {
  const network = createRouteNetwork(
    terrain,
    calculateResistance(terrain, moisture, lakes),
    locateHighway(0),
  );
  const highway = network.connectPoint(locateHighway(LANDSCAPE_WIDTH_M), PREFERRED_GRADES.major);
  const creeks = streams.filter(({ name, line }) => name && isInMainValley(line[0]!)).slice(1);

  const creekRoads = creeks.slice(0, CREEK_ROAD_CLASSES.length).map(({ name, line }, rank) => {
    const roadClass = CREEK_ROAD_CLASSES[rank]!;
    return {
      name: `${name} Road`,
      class: roadClass,
      season: rank === CREEK_ROAD_CLASSES.indexOf('track') ? 'Jun 16 to Oct 14' : undefined,
      line: network.connectPoint(line[Math.floor(0.7 * line.length)]!, PREFERRED_GRADES[roadClass]),
    };
  });

  const shores = lakes.map(({ name, polygons }) => ({ name, point: polygons[0]![0]![0]! }));
  const trails = [...shores, ...peaks.slice(0, SUMMIT_TRAIL_COUNT)].map(({ name, point }) => ({
    name: `${name} Trail`,
    line: network.connectPoint(point, PREFERRED_GRADES.trail),
  }));

  return {
    roads: [
      { name: 'Highway 296', class: 'major', line: highway },
      ...creekRoads.filter(hasLength),
    ],
    trails: trails.filter(hasLength),
    powerLine: [0, 0.2, 0.4, 0.6, 0.8, 1]
      .map((fraction) => fraction * LANDSCAPE_WIDTH_M)
      .map((x) => [x, getRiverY(x) + 450]),
  };
}

function calculateResistance(terrain: Grid, moisture: Grid, lakes: Lake[]): Grid {
  const lakeLevelsM = new Set(lakes.map(({ levelM }) => levelM));
  const isLake = createGrid(terrain.size, (_point, index) =>
    Number(lakeLevelsM.has(terrain.values[index]!)),
  );
  const lakeShare = blurGrid(isLake, 1);
  return createGrid(terrain.size, (point, index) => {
    const waterResistance =
      LAKE_RESISTANCE * lakeShare.values[index]! + 3 * moisture.values[index]! ** 3;
    return 1 + 0.4 * sampleGroundResistance(point) + waterResistance;
  });
}

function locateHighway(x: number): Point {
  return [x, getRiverY(x) - 200];
}

function isInMainValley([x, y]: Point): boolean {
  return Math.abs(y - getRiverY(x)) < 1000;
}

/** False for the route to a destination that was already on the network. */
function hasLength({ line }: Route): boolean {
  return line.length > 1;
}
