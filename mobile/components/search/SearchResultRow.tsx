import { formatCoordinates } from '@sidehill/core/coordinates';
import { calculateDistanceM, type Position } from '@sidehill/core/geodesy';
import { formatPlaceDetails } from '@sidehill/core/search';
import { formatDistance } from '@sidehill/core/units';
import type { ReactNode } from 'react';
import { SavedItemRow } from '@/components/saved/SavedItemRow';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { navigateToMap } from '@/lib/map/hooks';
import { useUser } from '@/lib/profile/hooks';
import type { SearchResult } from '@/lib/search/useSearch';
import { useAccount } from '@/lib/services/hooks';

const PLACE_KIND_ICONS = new Map<string, IconName>([
  ['Lake', 'water-outline'],
  ['Reservoir', 'water-outline'],
  ['Spring', 'water-outline'],
  ['Stream', 'water-outline'],
  ['Ridge', 'triangle-outline'],
  ['Summit', 'triangle-outline'],
  ['Town', 'home-outline'],
  ['Trail', 'trail-sign-outline'],
]);

/** A list row that shows `result` on the Map, with its distance from `origin`. */
export function SearchResultRow({
  result,
  origin,
}: {
  result: SearchResult;
  origin: Position;
}): ReactNode {
  const { map } = useAccount();
  const { units, coordFormat } = useUser();
  if (result.type === 'savedItem') return <SavedItemRow item={result.item} origin={origin} />;

  const formatDistanceTo = (position: Position): string =>
    formatDistance(calculateDistanceM(origin, position), units);

  function showOnMap({ lat, lon }: Position, placeName?: string): void {
    map.setMode({ name: 'point', position: { lat, lon }, placeName });
    map.showPosition({ lat, lon });
    navigateToMap();
  }

  return result.type === 'place' ? (
    <ListRow
      title={result.place.name}
      subtitle={formatPlaceDetails(result.place)}
      detail={formatDistanceTo(result.place)}
      leading={
        <IconTile name={PLACE_KIND_ICONS.get(result.place.kind) ?? 'location-outline'} size={40} />
      }
      onPress={() => showOnMap(result.place, result.place.name)}
    />
  ) : (
    <ListRow
      title={formatCoordinates(result.position, coordFormat)}
      subtitle="Coordinates"
      detail={formatDistanceTo(result.position)}
      leading={<IconTile name="locate-outline" size={40} />}
      onPress={() => showOnMap(result.position)}
    />
  );
}
