import { formatCardinalPoint } from '@sidehill/core/units';
import {
  createWeatherReport,
  formatWind,
  formatWindSpeedValue,
  WIND_SPEED_UNITS,
} from '@sidehill/core/weather';
import { millisecondsInMinute } from 'date-fns/constants';
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { MapButton } from '@/components/map/MapButton';
import { Text } from '@/components/ui/Text';
import { useNowMs } from '@/lib/device/useNowMs';
import { useMapState } from '@/lib/map/hooks';
import { useUnits } from '@/lib/profile/hooks';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';
import { useMapCenterCell, useSnapshotRefresh } from '@/lib/weather/hooks';
import { useStoredWeather } from '@/lib/weather/useStoredWeather';
import { WindArrow } from './WindArrow';

/** Below this zoom, the wind at the centre says little about what the map shows. */
const MIN_ZOOM = 8;

/** The wind at the map's centre. It opens Weather for that position. */
export function WindChip(): ReactNode {
  return useMapState(({ settledView }) => settledView.zoom >= MIN_ZOOM) && <MapCenterWind />;
}

function MapCenterWind(): ReactNode {
  const units = useUnits();
  const nowMs = useNowMs(millisecondsInMinute);
  const mapBearingDeg = useMapState(({ view }) => Math.round(view.bearing));
  const cell = useMapCenterCell();
  const { stored } = useStoredWeather([cell]);
  const report = useMemo(() => createWeatherReport(stored, cell, nowMs), [stored, cell, nowMs]);
  useSnapshotRefresh(cell);

  // The chip shows no age, so it must not show a snapshot whose forecast has run out.
  if (!report || report.hours.length === 0) return null;
  const { conditions } = report;
  return (
    <MapButton
      label={`Wind ${formatWind(conditions, units)}`}
      onPress={() => router.navigate({ pathname: '/weather', params: { source: 'map' } })}
    >
      <WindArrow
        windDeg={conditions.windDeg}
        upBearingDeg={mapBearingDeg}
        size={22}
        color="onMapControl"
      />
      <View>
        <Text
          variant="heading"
          color="onMapControl"
          maxFontSizeMultiplier={MAX_FONT_SCALES.fixedCell}
        >
          {formatCardinalPoint(conditions.windDeg)}{' '}
          {formatWindSpeedValue(conditions.windKph, units)}
        </Text>
        <Text
          variant="smallest"
          color="onMapControl"
          maxFontSizeMultiplier={MAX_FONT_SCALES.fixedCell}
        >
          {WIND_SPEED_UNITS[units]} wind
        </Text>
      </View>
    </MapButton>
  );
}
