import { getCellCenter, type Grid, LANDSCAPE_WIDTH_M, measureDistanceM, type Point } from './grid';

const EDGE_MARGIN_M = 900;

export interface Site {
  name: string;
  point: Point;
}

/**
 * Gives `names` to the cells with the highest positive scores that lie at least `spacingM` apart
 * and away from the edge. Names are left over if there are too few such cells.
 */
export function selectSites(scores: Grid, names: string[], spacingM: number): Site[] {
  const { size, values } = scores;
  const candidates = [...values.keys()]
    .filter((index) => values[index]! > 0)
    .sort((left, right) => values[right]! - values[left]!)
    .map((index) => getCellCenter(size, index))
    .filter((point) =>
      point.every((axisM) => Math.min(axisM, LANDSCAPE_WIDTH_M - axisM) > EDGE_MARGIN_M),
    );

  const sites: Site[] = [];
  for (const name of names) {
    const point = candidates.find((candidate) =>
      sites.every((site) => measureDistanceM(site.point, candidate) >= spacingM),
    );
    if (point) sites.push({ name, point });
  }
  return sites;
}
