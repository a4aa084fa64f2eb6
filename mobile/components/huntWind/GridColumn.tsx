import type { Marker } from '@sidehill/core/records';
import { TOUCH_TARGETS } from '@sidehill/core/theme';
import { formatHour } from '@sidehill/core/weather';
import {
  findStandHour,
  formatCellSpeed,
  formatDayAndHour,
  formatStandHour,
  getHourColors,
  type StandPlan,
} from '@sidehill/core/wind';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { WindArrow } from '@/components/weather/WindArrow';
import { useUnits } from '@/lib/profile/hooks';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';
import { createStylesHook, useColors } from '@/lib/theme/useTheme';

/** Sizes are fixed, so that the separately laid out columns line up. */
export const GRID_METRICS = {
  columnWidth: TOUCH_TARGETS.field,
  headerHeight: 48,
  rowHeight: TOUCH_TARGETS.field,
};

interface GridColumnProps {
  plans: StandPlan[];
  hourStartMs: number;
  nowMs: number;
  onSelect: (stand: Marker) => void;
}

export function GridColumn({ plans, hourStartMs, nowMs, onSelect }: GridColumnProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const units = useUnits();
  const hourLabel = formatDayAndHour(hourStartMs, nowMs);

  function renderCell(plan: StandPlan): ReactNode {
    const { stand } = plan;
    const hour = findStandHour(plan, hourStartMs);
    if (!hour) return <View key={stand.id} style={styles.cell} />;
    const { background, text } = getHourColors(hour);
    return (
      <Pressable
        key={stand.id}
        role="button"
        aria-label={`${stand.name}, ${hourLabel}: ${formatStandHour(hour, units)}`}
        onPress={() => onSelect(stand)}
        style={({ pressed }) => [
          styles.cell,
          { backgroundColor: colors[background] },
          pressed && styles.pressed,
        ]}
      >
        <WindArrow windDeg={hour.windDeg} color={text} />
        <Text variant="label" color={text} maxFontSizeMultiplier={MAX_FONT_SCALES.fixedCell}>
          {formatCellSpeed(hour, units)}
        </Text>
      </Pressable>
    );
  }

  return (
    <View style={styles.column}>
      <View style={styles.header}>
        <Text
          variant="smallest"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_FONT_SCALES.fixedCell}
          style={styles.headerText}
        >
          {`${format(hourStartMs, 'EEE')}\n${formatHour(hourStartMs)}`}
        </Text>
      </View>
      {plans.map(renderCell)}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: { width: GRID_METRICS.columnWidth },
  header: { height: GRID_METRICS.headerHeight, justifyContent: 'center' },
  headerText: { textAlign: 'center' },
  cell: {
    height: GRID_METRICS.rowHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  pressed: { opacity: 0.6 },
}));
