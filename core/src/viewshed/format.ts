import { formatArea, formatDistance, formatElevation, type UnitSystem } from '../units';
import type { LineOfSight } from './lineOfSight';
import { type Viewshed, VIEWSHED_RADIUS_M, VISIBILITY } from './viewshed';

export const EYE_HEIGHTS_M = { sitting: 0.9, standing: 1.7, treeStand: 6 };
export type Posture = keyof typeof EYE_HEIGHTS_M;

export const VIEWSHED_CAVEAT = 'Terrain only. Trees and brush hide more.';

export function getPostureLabels(units: UnitSystem): Record<Posture, string> {
  return {
    sitting: 'Sitting',
    standing: 'Standing',
    treeStand: `${formatElevation(EYE_HEIGHTS_M.treeStand, units)} stand`,
  };
}

export function describeViewshed(viewshed: Viewshed | null, units: UnitSystem): string {
  if (!viewshed) return 'Unknown: there is no elevation data here.';
  const visibleCount = viewshed.cells.filter((cell) => cell === VISIBILITY.visible).length;
  const summary = `${formatArea(visibleCount * viewshed.cellSizeM ** 2, units)} in view within ${formatDistance(VIEWSHED_RADIUS_M, units)}.`;
  return viewshed.cells.includes(VISIBILITY.unknown)
    ? `${summary} Dimmed ground is unknown.`
    : summary;
}

export function describeLineOfSight(line: LineOfSight, units: UnitSystem): string {
  const target = `the spot ${formatDistance(line.distanceM, units)} away`;
  switch (line.status) {
    case 'visible':
      return `You can see ${target}.`;
    case 'blocked':
      return `Ground at ${formatDistance(line.obstruction.distanceM, units)} hides ${target}.`;
    case 'unknown':
      return `Unknown: elevation data is missing toward ${target}.`;
  }
}
