import { type BoundingBox, calculateDistanceM, containsPosition, type Position } from '../geodesy';
import type { Marker } from '../records';

const OTHER_MARKER_CHOICE_COUNT = 8;

/** Any marker becomes a stand once it has an approach bearing. */
export function isStand({ icon, approachBearingDeg }: Marker): boolean {
  return approachBearingDeg !== null || icon === 'stand' || icon === 'blind';
}

export function sortByDistance(markers: Marker[], position: Position): Marker[] {
  return markers
    .map((marker) => ({ marker, distanceM: calculateDistanceM(marker, position) }))
    .sort((left, right) => left.distanceM - right.distanceM)
    .map(({ marker }) => marker);
}

/** Returns every stand and then the nearest other markers, each group nearest to `center` first. */
export function listStandChoices(markers: Marker[], center: Position): Marker[] {
  const sorted = sortByDistance(markers, center);
  const otherMarkers = sorted.filter((marker) => !isStand(marker));
  return [...sorted.filter(isStand), ...otherMarkers.slice(0, OTHER_MARKER_CHOICE_COUNT)];
}

/** Returns the stand within `viewport` that is nearest to `center`. */
export function findVisibleStand(
  markers: Marker[],
  viewport: BoundingBox,
  center: Position,
): Marker | undefined {
  const stands = markers.filter((marker) => isStand(marker) && containsPosition(viewport, marker));
  return sortByDistance(stands, center)[0];
}
