import { SPACING } from '@sidehill/core/theme';
import {
  calculatePressureTrend,
  classifySky,
  formatAge,
  formatPercent,
  formatPrecipitation,
  formatPressure,
  formatTemperature,
  formatWind,
  formatWindSpeed,
  type WeatherReport,
} from '@sidehill/core/weather';
import { isLightWind, LIGHT_WIND_LABEL } from '@sidehill/core/wind';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MetricTile } from '@/components/ui/MetricTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/lib/profile/hooks';
import { useIsTextLarge } from '@/lib/theme/useIsTextLarge';
import { Card } from './Card';
import { SKY_STYLES } from './skyStyles';
import { WindDial } from './WindDial';

const TITLES = { snapshot: 'Conditions', forecast: 'Forecast for this hour' };

export function CurrentConditions({
  report,
  nowMs,
}: {
  report: WeatherReport;
  nowMs: number;
}): ReactNode {
  const units = useUnits();
  const isTextLarge = useIsTextLarge();
  const { conditions } = report;
  const sky = classifySky(conditions);
  const pressureTrend = calculatePressureTrend(report.hours);
  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="label">
          {TITLES[report.kind]}
        </Text>
        <Text variant="caption" color="secondaryText">
          updated {formatAge(report.fetchedAt, nowMs)}
        </Text>
      </View>
      <View style={[styles.summary, !isTextLarge && styles.columns]}>
        <View style={styles.figures}>
          <View accessible>
            <Text variant="display">{formatWind(conditions, units)}</Text>
            <Text variant="secondary" color="secondaryText">
              {isLightWind(conditions) ? LIGHT_WIND_LABEL : `Wind from ${conditions.windDeg}°`}
            </Text>
          </View>
          <View accessible>
            <Text variant="display">{formatTemperature(conditions.tempC, units)}</Text>
            <Text variant="secondary" color="secondaryText">
              {sky ? SKY_STYLES[sky].label : 'Temperature'}
            </Text>
          </View>
        </View>
        <WindDial windDeg={conditions.windDeg} />
      </View>
      <Row>
        <MetricTile label="Gusts" value={formatWindSpeed(conditions.gustKph, units)} />
        <MetricTile
          label={pressureTrend ? `Pressure, ${pressureTrend}` : 'Pressure'}
          value={formatPressure(conditions.pressureMb, units)}
        />
      </Row>
      <Row>
        <MetricTile label="Humidity" value={formatPercent(conditions.humidity)} />
        <MetricTile
          label="Precipitation per hour"
          value={formatPrecipitation(conditions.precipitationMmPerHour, units)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  summary: { gap: SPACING.sm },
  columns: { flexDirection: 'row', alignItems: 'center' },
  figures: { flexGrow: 1, flexShrink: 1, gap: SPACING.md },
});
