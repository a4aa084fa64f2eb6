import type { Marker } from '@sidehill/core/records';
import { formatBearing, formatElevation, formatRange } from '@sidehill/core/units';
import type { ReactNode } from 'react';
import { useUnits } from '../../services/hooks';
import { StatGrid } from '../../ui/StatGrid';
import { LandFacts } from '../land/LandFacts';
import { Coordinates } from '../map/Coordinates';
import { StoredPhoto } from '../photos/Photo';
import { TerrainFigures } from '../terrain/TerrainFigures';
import { MarkerTools } from './MarkerTools';

export function MarkerDetails({ marker }: { marker: Marker }): ReactNode {
  const units = useUnits();
  const { lat, lon, photoId, altM, rangeM, bearingDeg } = marker;
  const stats = [
    altM !== null && { label: 'Recorded elevation', value: formatElevation(altM, units) },
    rangeM !== null && { label: 'Ranged at', value: formatRange(rangeM, units) },
    bearingDeg !== null && { label: 'True bearing', value: formatBearing(bearingDeg) },
  ];

  return (
    <>
      {photoId && <StoredPhoto photoId={photoId} />}
      <MarkerTools marker={marker} />
      <StatGrid stats={stats} />
      <Coordinates position={marker} />
      <TerrainFigures position={marker} />
      <LandFacts key={`${lat},${lon}`} position={marker} />
    </>
  );
}
