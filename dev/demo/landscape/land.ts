import type { LandAccess, LandClass } from '@sidehill/core/tiles';
import { METERS_PER_MILE } from '@sidehill/core/units';
import { getRiverY } from './drainage';
import { createGrid, LANDSCAPE_WIDTH_M, type Point } from './grid';
import { RANCH_NAMES } from './names';
import { createFractalNoise } from './noise';
import { createRectangle, type Polygon, tracePolygons } from './polygons';

const QUARTER_SECTION_WIDTH_M = METERS_PER_MILE / 2;
const SECTIONS_PER_TOWNSHIP_SIDE = 6;

const sampleSettlement = createFractalNoise(60, 2500, 1);

interface Owner {
  class: LandClass;
  name?: string;
  access?: LandAccess;
}

export interface Parcel extends Owner {
  polygons: Polygon[];
}

export interface NamedArea {
  name: string;
  polygons: Polygon[];
}

const FOREST: Owner = { class: 'usfs', name: 'Larkin National Forest', access: 'open' };
const BLM: Owner = { class: 'blm', name: 'BLM', access: 'open' };
const STATE_TRUST: Owner = { class: 'state', name: 'State Trust', access: 'open' };
const RANCHES = RANCH_NAMES.map((name): Owner => ({ class: 'private', name }));

/** Whole sections, by their column and row from the northwest corner. */
const SECTION_OWNERS: Record<string, Owner> = {
  '2,4': STATE_TRUST,
  '6,6': STATE_TRUST,
  '8,3': { class: 'state', name: 'Latigo Winter Range', access: 'restricted' },
  '3,6': { class: 'fws', name: 'Little Antler Elk Refuge', access: 'closed' },
};

/** Ranches hold the valley floor, the BLM some foothills, and the Forest Service the mountains. */
export function generateParcels(): Parcel[] {
  const owners = new Set([FOREST, BLM, ...RANCHES, ...Object.values(SECTION_OWNERS)]);
  const size = 4 * Math.round(LANDSCAPE_WIDTH_M / QUARTER_SECTION_WIDTH_M);
  return [...owners].map((owner) => {
    const isOwned = createGrid(size, (point) => Number(findOwner(point) === owner));
    const polygons = tracePolygons(isOwned, 0.5).map((rings) => rings.map(snapToSurveyCorners));
    return { ...owner, polygons };
  });
}

/** The highway divides the landscape into two units. */
export function generateHuntingUnits(highway: Point[]): NamedArea[] {
  const boundary: Point[] = [
    [0, highway[0]![1]],
    ...highway,
    [LANDSCAPE_WIDTH_M, highway.at(-1)![1]],
  ];
  const closeAlongEdge = (y: number): Polygon => [
    [...boundary, [LANDSCAPE_WIDTH_M, y], [0, y], boundary[0]!],
  ];
  return [
    { name: '41', polygons: [closeAlongEdge(0)] },
    { name: '42', polygons: [closeAlongEdge(LANDSCAPE_WIDTH_M)] },
  ];
}

/** A township numbers its sections from the northeast corner, in rows of alternating direction. */
export function generateSections(): NamedArea[] {
  const side = SECTIONS_PER_TOWNSHIP_SIDE;
  const indexes = [...Array(Math.round(LANDSCAPE_WIDTH_M / METERS_PER_MILE)).keys()];
  return indexes.flatMap((row) =>
    indexes.map((column) => {
      const numberInRow = row % 2 === 0 ? side - (column % side) : 1 + (column % side);
      const corner: Point = [column * METERS_PER_MILE, row * METERS_PER_MILE];
      return {
        name: String((row % side) * side + numberInRow),
        polygons: [createRectangle(corner, METERS_PER_MILE, METERS_PER_MILE)],
      };
    }),
  );
}

function findOwner(point: Point): Owner {
  const sectionOwner =
    SECTION_OWNERS[point.map((axisM) => Math.floor(axisM / METERS_PER_MILE)).join()];
  if (sectionOwner) return sectionOwner;

  const [x, y] = point.map(
    (axisM) => (Math.floor(axisM / QUARTER_SECTION_WIDTH_M) + 0.5) * QUARTER_SECTION_WIDTH_M,
  ) as Point;
  const riverDistanceM = Math.abs(y - getRiverY(x));
  if (riverDistanceM < 560) return RANCHES[Math.floor((RANCHES.length * x) / LANDSCAPE_WIDTH_M)]!;
  return riverDistanceM < 1300 + 1300 * sampleSettlement([x, y]) ? BLM : FOREST;
}

/** Squares the corners that tracing cuts off. */
function snapToSurveyCorners(ring: Point[]): Point[] {
  const snapCoordinate = (axisM: number): number =>
    Math.round(axisM / QUARTER_SECTION_WIDTH_M) * QUARTER_SECTION_WIDTH_M;
  return ring
    .map(([x, y]): Point => [snapCoordinate(x), snapCoordinate(y)])
    .filter((corner, index, corners) => corner.join() !== corners[index - 1]?.join());
}
