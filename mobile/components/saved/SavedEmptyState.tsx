import type { RecordType } from '@sidehill/core/records';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useRequireLocation } from '@/lib/location/hooks';
import { navigateToMap } from '@/lib/map/hooks';
import { useAccount } from '@/lib/services/hooks';
import { RECORD_TYPE_ICONS } from './recordTypeIcons';

const TEXTS: Record<RecordType, { title: string; message: string; actionLabel: string }> = {
  marker: {
    title: 'No markers yet',
    message: 'Mark stands, sign, water and the truck.',
    actionLabel: 'Add a marker',
  },
  track: {
    title: 'No tracks yet',
    message: 'Record the way in, and follow it out in the dark.',
    actionLabel: 'Record a track',
  },
  shape: {
    title: 'No shapes yet',
    message: 'Measure a shot, a route or a food plot.',
    actionLabel: 'Measure',
  },
  favorite: {
    title: 'No favourites yet',
    message: 'Save a view of the map to come back to.',
    actionLabel: 'Save a view',
  },
};

export function SavedEmptyState({ type }: { type: RecordType }): ReactNode {
  const { map, measure } = useAccount();
  const requireLocation = useRequireLocation();
  const { title, message, actionLabel } = TEXTS[type];

  const toolOpeners: Record<RecordType, () => void> = {
    marker: () => map.setMode({ name: 'placeMarker', position: map.getCenter() }),
    track: () => requireLocation(() => map.setMode({ name: 'recorder' })),
    shape: measure.openDrawing,
    favorite: () => map.setMode({ name: 'nameFavorite' }),
  };

  function openTool(): void {
    toolOpeners[type]();
    navigateToMap();
  }

  return (
    <EmptyState
      icon={RECORD_TYPE_ICONS[type]}
      title={title}
      message={message}
      action={{ label: actionLabel, onPress: openTool }}
    />
  );
}
