import type { RoadClass } from '@sidehill/core/tiles';
import type { Landscape } from '../landscape/generateLandscape';
import { LANDSCAPE_WIDTH_M, type Point } from '../landscape/grid';

const ROAD_SURFACES: Record<RoadClass, { color: string; widthM: number }> = {
  major: { color: '#8B8B88', widthM: 9 },
  minor: { color: '#C4B79C', widthM: 6 },
  track: { color: '#A89B7C', widthM: 3.5 },
};

/** Returns an SVG of the water, roads and roofs as they look from the air. */
export function drawSurfaceFeatures(
  { streams, lakes, roads, town }: Landscape,
  sizePx: number,
): string {
  const paths = [
    ...streams
      .filter((stream) => stream.class === 'perennial')
      .flatMap(({ line, catchmentKm2 }) => [
        drawLine(line, '#ADA78F90', 1.1 * Math.sqrt(catchmentKm2)),
        drawLine(line, '#35504F', 0.65 * Math.sqrt(catchmentKm2)),
      ]),
    ...lakes
      .flatMap(({ polygons }) => polygons.flat())
      .flatMap((shore) => [
        drawLine(shore, '#A39D88', 12),
        drawArea(shore, '#1B3640'),
        drawLine(shore, '#55807450', 24),
      ]),
    ...roads.toReversed().flatMap((road) => {
      const { color, widthM } = ROAD_SURFACES[road.class];
      return [drawLine(road.line, '#B5AA8A70', 2 * widthM), drawLine(road.line, color, widthM)];
    }),
    ...town.buildings
      .flat()
      .flatMap((roof) => [drawLine(roof, '#30302C80', 4), drawArea(roof, '#D5D3CE')]),
  ];
  const viewBox = `0 0 ${LANDSCAPE_WIDTH_M} ${LANDSCAPE_WIDTH_M}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}" stroke-linejoin="round">${paths.join('')}</svg>`;
}

function drawLine(line: Point[], color: string, widthM: number): string {
  return `<polyline points="${line.join(' ')}" fill="none" stroke="${color}" stroke-width="${widthM}"/>`;
}

function drawArea(ring: Point[], color: string): string {
  return `<polygon points="${ring.join(' ')}" fill="${color}"/>`;
}
