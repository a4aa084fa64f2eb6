import {
  describeLineOfSight,
  describeViewshed,
  getPostureLabels,
  VIEWSHED_CAVEAT,
} from '@sidehill/core/viewshed';
import { type ReactNode, useMemo } from 'react';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useMapPress } from '@/lib/map/hooks';
import type { ModeProps } from '@/lib/map/mapMode';
import { useUnits } from '@/lib/profile/hooks';
import { useAccount } from '@/lib/services/hooks';
import { useLineOfSight, useViewshed } from '@/lib/terrain/hooks';
import { TerrainStatus } from './TerrainStatus';

export function ViewshedSheet({ mode }: ModeProps<'viewshed'>): ReactNode {
  const { map } = useAccount();
  const units = useUnits();
  const query = useViewshed(mode);
  const summary = useMemo(() => describeViewshed(query.data ?? null, units), [query.data, units]);
  useMapPress((target) => map.setMode({ ...mode, target }));

  return (
    <Sheet title="Viewshed" subtitle={VIEWSHED_CAVEAT} onClose={map.closeMode}>
      {query.isSuccess ? <Text variant="strong">{summary}</Text> : <TerrainStatus query={query} />}
      {mode.target ? (
        <SightLineResult mode={mode} />
      ) : (
        <Notice message="Tap the map to check a line of sight." />
      )}
      <SegmentedControl
        label="Eye height"
        options={getPostureLabels(units)}
        value={mode.posture}
        onChange={(posture) => map.setMode({ ...mode, posture })}
      />
    </Sheet>
  );
}

function SightLineResult({ mode }: ModeProps<'viewshed'>): ReactNode {
  const units = useUnits();
  const query = useLineOfSight(mode);
  if (!query.isSuccess) return <TerrainStatus query={query} />;
  const isVisible = query.data.status === 'visible';
  return (
    <Notice
      tone={isVisible ? 'active' : 'info'}
      icon={isVisible ? 'eye-outline' : 'eye-off-outline'}
      message={describeLineOfSight(query.data, units)}
    />
  );
}
