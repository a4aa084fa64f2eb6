import { SPACING } from '@sidehill/core/theme';
import { formatCardinalPoint } from '@sidehill/core/units';
import {
  type DailyOutlook,
  formatDay,
  formatPrecipitation,
  formatTemperature,
  formatWindSpeed,
  summarizeDays,
  type WeatherHour,
} from '@sidehill/core/weather';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/lib/profile/hooks';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';
import { useIsTextLarge } from '@/lib/theme/useIsTextLarge';
import { createStylesHook } from '@/lib/theme/useTheme';
import { Card } from './Card';
import { SKY_STYLES } from './skyStyles';
import { WindArrow } from './WindArrow';

export function WeekOutlook({ hours, nowMs }: { hours: WeatherHour[]; nowMs: number }): ReactNode {
  const days = summarizeDays(hours);
  return (
    <Section title={`${days.length}-day outlook`}>
      <Card>
        {days.map((day, index) => (
          <DayRow
            key={day.dayStartMs}
            day={day}
            name={formatDay(day.dayStartMs, nowMs)}
            hasDivider={index > 0}
          />
        ))}
      </Card>
    </Section>
  );
}

interface DayRowProps {
  day: DailyOutlook;
  name: string;
  hasDivider: boolean;
}

function DayRow({ day, name, hasDivider }: DayRowProps): ReactNode {
  const styles = useStyles();
  const hasColumns = !useIsTextLarge();
  const units = useUnits();
  const { sky, precipitationMm, pressureTrend } = day;
  return (
    <View accessible style={[hasColumns && styles.row, hasDivider && styles.divider]}>
      {sky && hasColumns && <Icon name={SKY_STYLES[sky].icon} size={24} color="secondaryText" />}
      <View style={hasColumns && styles.description}>
        <Text variant="strong">{name}</Text>
        <Text variant="caption" color="secondaryText">
          {sky && SKY_STYLES[sky].label}
          {precipitationMm !== null && `, ${formatPrecipitation(precipitationMm, units)}`}
          {sky === 'snow' && ' as water'}
        </Text>
        {pressureTrend && pressureTrend !== 'steady' && (
          <Text variant="caption" color="secondaryText">
            Pressure {pressureTrend}
          </Text>
        )}
      </View>
      <View style={hasColumns && styles.figures}>
        <Text variant="heading">
          {formatTemperature(day.highC, units)} / {formatTemperature(day.lowC, units)}
        </Text>
        <View style={styles.wind}>
          <WindArrow windDeg={day.windDeg} size={14} color="accentText" />
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALES.control}>
            {formatCardinalPoint(day.windDeg)} up to {formatWindSpeed(day.maxWindKph, units)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  divider: { paddingTop: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.border },
  description: { flex: 1 },
  figures: { alignItems: 'flex-end' },
  wind: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
