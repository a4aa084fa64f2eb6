import { CloudOff, Footprints, MapPin, Ruler, SearchX, Star } from 'lucide-react';
import type { ReactNode } from 'react';
import { useAccount } from '../../services/context';
import { useSyncStatus } from '../../services/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';
import { favoriteTool } from '../favorites/favoriteTool';
import { markerTool } from '../markers/markerTool';
import { measureTool } from '../shapes/measureTool';
import { useOpenTool } from '../shell/useOpenTool';
import type { RecordFilter } from './recordFilter';

const EMPTY_STATES = {
  all: {
    icon: MapPin,
    title: 'Nothing saved yet',
    message: 'What you save here shows up on your phone, and the other way around.',
    action: { label: 'Add a marker', tool: markerTool },
  },
  marker: {
    icon: MapPin,
    title: 'No markers yet',
    message: 'Mark stands, sign, water and where you parked.',
    action: { label: 'Add a marker', tool: markerTool },
  },
  shape: {
    icon: Ruler,
    title: 'No shapes yet',
    message: 'Measure a route, a field or a shooting radius, and save it.',
    action: { label: 'Measure something', tool: measureTool },
  },
  track: {
    icon: Footprints,
    title: 'No tracks yet',
    message: 'Record a track on your phone, or bring one from another app.',
    action: null,
  },
  favorite: {
    icon: Star,
    title: 'No favourites yet',
    message: 'Save a view of the map to come back to it in one click.',
    action: { label: 'Save this view', tool: favoriteTool },
  },
};

export function NoRecords({ type }: { type: RecordFilter['type'] }): ReactNode {
  const { workspace } = useAccount();
  const openTool = useOpenTool();
  const { lastSyncedAtMs, failure } = useSyncStatus();
  const { action, ...content } = EMPTY_STATES[type];

  if (lastSyncedAtMs === null && failure === null) {
    return <LoadingState message="Loading your saved items…" />;
  }
  if (lastSyncedAtMs === null) {
    return (
      <EmptyState
        icon={CloudOff}
        title="Can't load your saved items"
        message="They are safe in your account, and show up here once Sidehill can be reached."
      />
    );
  }
  return (
    <EmptyState {...content}>
      {action && <Button onClick={() => openTool(action.tool)}>{action.label}</Button>}
      {type !== 'favorite' && (
        <Button variant="text" onClick={() => workspace.openDialog({ kind: 'import' })}>
          Bring in a GPX or KML file
        </Button>
      )}
    </EmptyState>
  );
}

export function NoMatches({ onClear }: { onClear: () => void }): ReactNode {
  return (
    <EmptyState icon={SearchX} title="No matches" message="Nothing you saved fits these filters.">
      <Button onClick={onClear}>Clear filters</Button>
    </EmptyState>
  );
}
