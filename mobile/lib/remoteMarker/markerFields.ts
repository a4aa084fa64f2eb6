import { calculateBearingDeg, calculateDistanceM, type Position } from '@sidehill/core/geodesy';
import type { Marker, NewRecordByType } from '@sidehill/core/records';
import {
  calculateTargetPosition,
  type Sighting,
  type SightingSource,
} from '@sidehill/core/remoteMarker';
import { createMarkerFields, generateRecordName } from '@/lib/records/defaults';

/** A marker does not store the accuracy of its source, so its error region assumes open sky. */
const ASSUMED_ACCURACY_M = 5;

export function createRemoteMarkerFields(
  source: Position,
  sighting: Sighting,
  nowMs: number,
): NewRecordByType['marker'] {
  return {
    ...createMarkerFields(calculateTargetPosition(source, sighting), nowMs),
    name: generateRecordName('Ranged', nowMs),
    kind: 'rangefinder',
    sourceLat: source.lat,
    sourceLon: source.lon,
    rangeM: sighting.rangeM,
    bearingDeg: sighting.bearingDeg,
  };
}

/** Returns the level sighting that ends at `marker`, or null if the marker was not ranged. */
export function getMarkerSighting(
  marker: Marker,
): { source: SightingSource; sighting: Sighting } | null {
  if (marker.sourceLat === null || marker.sourceLon === null) return null;
  const source = { lat: marker.sourceLat, lon: marker.sourceLon, accuracyM: ASSUMED_ACCURACY_M };
  const rangeM = calculateDistanceM(source, marker);
  return {
    source,
    sighting: { rangeM, bearingDeg: calculateBearingDeg(source, marker), inclinationDeg: 0 },
  };
}
