import type { Marker } from '@sidehill/core/records';
import { RADII, SPACING } from '@sidehill/core/theme';
import { listHourStartsMs } from '@sidehill/core/weather';
import {
  formatSitScore,
  PLANNED_HOUR_COUNT,
  type SitName,
  type StandPlan,
} from '@sidehill/core/wind';
import type { ReactNode } from 'react';
import { FlatList, Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';
import { createStylesHook } from '@/lib/theme/useTheme';
import { GRID_METRICS, GridColumn } from './GridColumn';

const { columnWidth, headerHeight, rowHeight } = GRID_METRICS;

interface StandGridProps {
  /** In rank order. */
  plans: StandPlan[];
  sitName: SitName;
  nowMs: number;
  /** The column that the grid scrolls to. */
  firstHourOffset: number;
  onSelectStand: (stand: Marker) => void;
  onSelectHour: (stand: Marker, hourStartMs: number) => void;
}

/** A row for each stand and a column for each hour. The names stay while the hours scroll. */
export function StandGrid({
  plans,
  sitName,
  nowMs,
  firstHourOffset,
  onSelectStand,
  onSelectHour,
}: StandGridProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      <View style={styles.names}>
        {plans.map((plan, index) => (
          <Pressable
            key={plan.stand.id}
            role="button"
            onPress={() => onSelectStand(plan.stand)}
            style={({ pressed }) => [styles.name, pressed && styles.pressed]}
          >
            <Text
              variant="label"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALES.fixedCell}
            >
              {plan.nextSits[sitName] && `${index + 1}. `}
              {plan.stand.name}
            </Text>
            <Text
              variant="caption"
              color="secondaryText"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALES.fixedCell}
            >
              {formatSitScore(plan, sitName)}
            </Text>
          </Pressable>
        ))}
      </View>
      <FlatList
        key={firstHourOffset}
        horizontal
        data={listHourStartsMs(nowMs, PLANNED_HOUR_COUNT)}
        keyExtractor={String}
        getItemLayout={(_, index) => ({ index, length: columnWidth, offset: index * columnWidth })}
        initialScrollIndex={firstHourOffset}
        windowSize={5}
        renderItem={({ item }) => (
          <GridColumn
            plans={plans}
            hourStartMs={item}
            nowMs={nowMs}
            onSelect={(stand) => onSelectHour(stand, item)}
          />
        )}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.md,
    backgroundColor: colors.card,
  },
  names: {
    width: '38%',
    paddingTop: headerHeight,
    borderRightWidth: 1,
    borderRightColor: colors.strongBorder,
  },
  name: {
    height: rowHeight,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  pressed: { backgroundColor: colors.pressed },
}));
