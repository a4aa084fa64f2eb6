import { isSunUp } from '@sidehill/core/daylight';
import type { Position } from '@sidehill/core/geodesy';
import { SPACING } from '@sidehill/core/theme';
import { formatCardinalPoint } from '@sidehill/core/units';
import {
  classifySky,
  formatHour,
  formatPrecipitation,
  formatTemperature,
  formatWind,
  formatWindSpeedValue,
  type WeatherHour,
  WIND_SPEED_UNITS,
} from '@sidehill/core/weather';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/lib/profile/hooks';
import { Card } from './Card';
import { SKY_STYLES } from './skyStyles';
import { WindArrow } from './WindArrow';

const HOUR_COUNT = 24;

export function HourlyStrip({
  hours,
  position,
}: {
  hours: WeatherHour[];
  position: Position;
}): ReactNode {
  return (
    <Section title={`Next 24 hours, wind in ${WIND_SPEED_UNITS[useUnits()]}`}>
      <Card>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
          {hours.slice(0, HOUR_COUNT).map((hour) => (
            <HourColumn key={hour.t} hour={hour} position={position} />
          ))}
        </ScrollView>
      </Card>
    </Section>
  );
}

function HourColumn({ hour, position }: { hour: WeatherHour; position: Position }): ReactNode {
  const units = useUnits();
  const timeMs = Date.parse(hour.t);
  const sky = classifySky(hour);
  const skyStyle = sky && SKY_STYLES[sky];
  const temperature = formatTemperature(hour.tempC, units);
  const labelParts = [formatHour(timeMs), temperature, formatWind(hour, units), skyStyle?.label];
  return (
    <View accessible aria-label={labelParts.filter(Boolean).join(', ')} style={styles.column}>
      <Text variant="caption" color="secondaryText">
        {formatHour(timeMs)}
      </Text>
      {skyStyle && (
        <Icon
          name={isSunUp(position, timeMs) ? skyStyle.icon : skyStyle.nightIcon}
          color="secondaryText"
        />
      )}
      <Text variant="heading">{temperature}</Text>
      <WindArrow windDeg={hour.windDeg} color="accentText" />
      <Text variant="label">
        {formatCardinalPoint(hour.windDeg)} {formatWindSpeedValue(hour.windKph, units)}
      </Text>
      {(sky === 'rain' || sky === 'snow') && (
        <Text variant="caption" color="secondaryText">
          {formatPrecipitation(hour.precipitationMmPerHour, units)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.md },
  column: { minWidth: 64, alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
