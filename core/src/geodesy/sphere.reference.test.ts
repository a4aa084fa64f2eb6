import { hasReferenceData } from '@sidehill/dev/testing/referenceData';
import { describe, expect, it } from 'vitest';
import { readVectorCases } from './__tests__/referenceVectors';
import { calculateTurnDeg } from './angles';
import { calculateBearingDeg, calculateDestination, calculateDistanceM } from './sphere';

const inverseCases =
  readVectorCases<
    Record<'lat1' | 'lon1' | 'lat2' | 'lon2' | 'distance_m' | 'initial_bearing_deg', number>
  >('distance-bearing.json');
const directCases =
  readVectorCases<
    Record<'lat' | 'lon' | 'bearing_deg' | 'distance_m' | `destination_${'lat' | 'lon'}`, number>
  >('destination.json');

describe.skipIf(!hasReferenceData)('agreement with GeographicLib', () => {
  it.each(inverseCases)('distance: $name', ({ lat1, lon1, lat2, lon2, distance_m }) => {
    const distanceM = calculateDistanceM({ lat: lat1, lon: lon1 }, { lat: lat2, lon: lon2 });

    expect(Math.abs(distanceM - distance_m)).toBeLessThan(0.001);
  });

  it.each(inverseCases.filter(({ distance_m }) => distance_m > 0))(
    'bearing: $name',
    ({ lat1, lon1, lat2, lon2, initial_bearing_deg }) => {
      const bearingDeg = calculateBearingDeg({ lat: lat1, lon: lon1 }, { lat: lat2, lon: lon2 });

      expect(Math.abs(calculateTurnDeg(initial_bearing_deg, bearingDeg))).toBeLessThan(0.0001);
    },
  );

  it.each(directCases)('destination: $name', (vector) => {
    expect(calculateDestination(vector, vector.distance_m, vector.bearing_deg)).toEqual({
      lat: expect.closeTo(vector.destination_lat, 8),
      lon: expect.closeTo(vector.destination_lon, 8),
    });
  });
});
