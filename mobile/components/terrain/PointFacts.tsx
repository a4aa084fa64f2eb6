import type { Position } from '@sidehill/core/geodesy';
import { findLand } from '@sidehill/core/offline';
import { formatTerrainFigures, loadPointTerrain } from '@sidehill/core/terrain';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MetricTile } from '@/components/ui/MetricTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/lib/profile/hooks';
import { useAccount } from '@/lib/services/hooks';
import { TerrainStatus } from './TerrainStatus';

/** The land owner, hunting unit, elevation, slope and aspect at `position`. */
export function PointFacts({ position }: { position: Position }): ReactNode {
  const { elevation, readFile } = useAccount().terrain;
  const units = useUnits();
  const query = useQuery({
    queryKey: ['pointFacts', position],
    queryFn: () =>
      Promise.all([findLand(readFile, position), loadPointTerrain(elevation, position)]),
  });
  if (!query.isSuccess) return <TerrainStatus query={query} />;

  const [land, terrain] = query.data;
  return (
    <>
      <View>
        <Text variant="strong">{[land.ownerText, land.nameText].filter(Boolean).join(' · ')}</Text>
        <Text variant="secondary" color={land.access === 'closed' ? 'errorText' : 'secondaryText'}>
          {land.accessText} · {land.unitText}
        </Text>
        {land.sourceText !== null && (
          <Text variant="caption" color="tertiaryText">
            Source: {land.sourceText}
          </Text>
        )}
      </View>
      <Row>
        {Object.entries(formatTerrainFigures(terrain, units)).map(([label, value]) => (
          <MetricTile key={label} label={label} value={value} />
        ))}
      </Row>
    </>
  );
}
