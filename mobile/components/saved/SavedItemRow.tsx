import { calculateDistanceM, type Position } from '@sidehill/core/geodesy';
import { MARKER_ICON_LABELS } from '@sidehill/core/records';
import {
  calculateAverageSpeedMps,
  calculateTrackDurationSec,
  formatDuration,
} from '@sidehill/core/track';
import {
  formatArea,
  formatDistance,
  formatLength,
  formatSpeed,
  type UnitSystem,
} from '@sidehill/core/units';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { MarkerBadge } from '@/components/markers/MarkerBadge';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useUnits } from '@/lib/profile/hooks';
import { useOpenSavedItem } from '@/lib/saved/hooks';
import { getItemDate, type SavedItem } from '@/lib/saved/savedItems';
import { RECORD_TYPE_ICONS } from './recordTypeIcons';

/** A list row that opens `item` on the Map and shows its distance from `origin`. */
export function SavedItemRow({ item, origin }: { item: SavedItem; origin: Position }): ReactNode {
  const units = useUnits();
  const openItem = useOpenSavedItem();
  const { type, record, position } = item;
  return (
    <ListRow
      title={record.name}
      subtitle={[...listItemFacts(item, units), format(getItemDate(item), 'PP')].join(' · ')}
      detail={position ? formatDistance(calculateDistanceM(origin, position), units) : undefined}
      leading={
        type === 'marker' ? (
          <MarkerBadge icon={record.icon} color={record.color} />
        ) : (
          <IconTile name={RECORD_TYPE_ICONS[type]} size={40} />
        )
      }
      onPress={() => openItem(item)}
    />
  );
}

function listItemFacts({ type, record }: SavedItem, units: UnitSystem): string[] {
  switch (type) {
    case 'marker':
      return [MARKER_ICON_LABELS[record.icon]];
    case 'favorite':
      return ['Favourite'];
    case 'shape':
      return [
        record.areaM2 === null
          ? formatDistance(record.lengthM ?? 0, units)
          : formatArea(record.areaM2, units),
      ];
    case 'track':
      return [
        formatLength(record.distanceM, units),
        formatDuration(calculateTrackDurationSec(record)),
        formatSpeed(calculateAverageSpeedMps(record), units),
      ];
  }
}
