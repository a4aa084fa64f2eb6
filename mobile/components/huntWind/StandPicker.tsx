import { toPosition } from '@sidehill/core/geodesy';
import type { Marker } from '@sidehill/core/records';
import { formatGameDirection, listStandChoices } from '@sidehill/core/wind';
import { type ReactNode, useMemo } from 'react';
import { MarkerBadge } from '@/components/markers/MarkerBadge';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useMapState } from '@/lib/map/hooks';
import { useAccount } from '@/lib/services/hooks';
import { CompareStandsHeader } from './CompareStandsHeader';

/** The comparison lists every stand. */
const MAX_CHOICE_COUNT = 20;

interface StandPickerProps {
  markers: Marker[];
  onSelect: (markerId: string) => void;
}

export function StandPicker({ markers, onSelect }: StandPickerProps): ReactNode {
  const { map } = useAccount();
  const center = useMapState(({ settledView }) => settledView.center);
  const choices = useMemo(
    () => listStandChoices(markers, toPosition(center)).slice(0, MAX_CHOICE_COUNT),
    [markers, center],
  );

  function selectMarker(marker: Marker): void {
    onSelect(marker.id);
    map.showPosition(marker);
  }

  if (choices.length === 0) {
    return (
      <>
        <Text color="secondaryText">Mark a stand to see when the wind is right for it.</Text>
        <Button
          label="Add a marker"
          onPress={() => map.setMode({ name: 'placeMarker', position: map.getCenter() })}
        />
      </>
    );
  }
  return (
    <>
      <CompareStandsHeader title="Choose a stand" />

      {choices.map((marker) => (
        <ListRow
          key={marker.id}
          title={marker.name}
          subtitle={
            marker.approachBearingDeg === null
              ? undefined
              : `Game comes from ${formatGameDirection(marker.approachBearingDeg)}`
          }
          leading={<MarkerBadge icon={marker.icon} color={marker.color} />}
          onPress={() => selectMarker(marker)}
        />
      ))}
    </>
  );
}
