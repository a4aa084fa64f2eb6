import { calculateDistanceM } from '@sidehill/core/geodesy';
import type { Favorite, Marker } from '@sidehill/core/records';
import { formatDistance } from '@sidehill/core/units';
import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { MarkerBadge } from '@/components/markers/MarkerBadge';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useUnits } from '@/lib/profile/hooks';
import { useRecords } from '@/lib/records/hooks';
import { useAccount } from '@/lib/services/hooks';

/** Lists markers and favourites, nearest first. */
export function TargetPickerScreen(): ReactNode {
  const { location, navigation } = useAccount();
  const units = useUnits();
  const markers = useRecords('marker');
  const favorites = useRecords('favorite');
  // The origin is fixed so that rows do not move under the user's finger.
  const [origin] = useState(() => location.store.getState().lastFix);
  const targets = useMemo(
    () =>
      [...markers, ...favorites]
        .map((record) => ({ record, distanceM: origin ? calculateDistanceM(origin, record) : 0 }))
        .sort((left, right) => left.distanceM - right.distanceM),
    [markers, favorites, origin],
  );

  function chooseTarget(record: Marker | Favorite): void {
    navigation.startNavigation(record);
    router.back();
  }

  return (
    <Screen title="Navigate to" isScrollable={false}>
      <List
        items={targets}
        getKey={({ record }) => record.id}
        renderItem={({ record, distanceM }) => (
          <ListRow
            title={record.name}
            detail={origin ? formatDistance(distanceM, units) : undefined}
            leading={
              'icon' in record ? (
                <MarkerBadge icon={record.icon} color={record.color} />
              ) : (
                <IconTile name="star-outline" size={40} />
              )
            }
            onPress={() => chooseTarget(record)}
          />
        )}
        emptyState={
          <EmptyState
            icon="navigate-outline"
            title="No markers or favourites yet"
            message="Press and hold the map to mark a spot or navigate straight to it."
            action={{ label: 'Pick a spot on the map', onPress: router.back }}
          />
        }
      />
    </Screen>
  );
}
