import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { HuntWindButton } from '@/components/huntWind/HuntWindButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useGpsCell, useMapCenterCell } from '@/lib/weather/hooks';
import { CellWeather } from './CellWeather';

const SOURCE_LABELS = { gps: 'My position', map: 'Map centre' };

export function WeatherScreen(): ReactNode {
  const source = useLocalSearchParams().source === 'map' ? 'map' : 'gps';
  const gpsCell = useGpsCell();
  const mapCenterCell = useMapCenterCell();
  return (
    <Screen isTab title="Weather" headerAction={<HuntWindButton />}>
      {gpsCell ? (
        <SegmentedControl
          label="Weather at"
          options={SOURCE_LABELS}
          value={source}
          onChange={(value) => router.setParams({ source: value })}
        />
      ) : (
        <Text variant="secondary" color="secondaryText">
          At the map centre, until GPS finds you.
        </Text>
      )}
      <CellWeather cell={source === 'gps' && gpsCell ? gpsCell : mapCenterCell} />
    </Screen>
  );
}
