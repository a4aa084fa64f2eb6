import Slider from '@react-native-community/slider';
import { RADII, SPACING, TOUCH_TARGETS } from '@sidehill/core/theme';
import { listHourStartsMs } from '@sidehill/core/weather';
import {
  findStandHour,
  formatDayAndHour,
  formatStandHour,
  getHourColors,
  MAX_HOUR_OFFSET,
  PLANNED_HOUR_COUNT,
  type StandPlan,
} from '@sidehill/core/wind';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { HuntWindSelection } from '@/lib/huntWind/hooks';
import { useUnits } from '@/lib/profile/hooks';
import { createStylesHook, useColors } from '@/lib/theme/useTheme';

/** The library fixes the native slider's height, 40 points on iOS, so only a scale enlarges it. */
const SLIDER_SCALE = TOUCH_TARGETS.minimum / 40;

interface HourSliderProps {
  selection: HuntWindSelection;
  hourOffset: number;
  onChange: (hourOffset: number) => void;
}

export function HourSlider({ selection, hourOffset, onChange }: HourSliderProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const units = useUnits();
  const { hourStartMs, nowMs, plan, standHour } = selection;
  const hourLabel = hourOffset === 0 ? 'Now' : formatDayAndHour(hourStartMs, nowMs);
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Text variant="heading">{hourLabel}</Text>
        {plan && (
          <Text
            variant="label"
            color={standHour?.rating === 'good' ? 'accentText' : 'secondaryText'}
            style={styles.summary}
          >
            {standHour ? formatStandHour(standHour, units) : 'No forecast'}
          </Text>
        )}
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="chevron-back"
          label="One hour earlier"
          isDisabled={hourOffset === 0}
          onPress={() => onChange(hourOffset - 1)}
        />
        <View style={styles.track}>
          <Slider
            accessibilityLabel="Hours ahead"
            accessibilityValue={{ text: hourLabel }}
            maximumValue={MAX_HOUR_OFFSET}
            step={1}
            tapToSeek
            value={hourOffset}
            onValueChange={onChange}
            minimumTrackTintColor={colors.strongBorder}
            maximumTrackTintColor={colors.strongBorder}
            thumbTintColor={colors.accent}
            style={styles.slider}
          />
          {plan && <Timeline plan={plan} nowMs={nowMs} />}
        </View>
        <IconButton
          icon="chevron-forward"
          label="One hour later"
          isDisabled={hourOffset === MAX_HOUR_OFFSET}
          onPress={() => onChange(hourOffset + 1)}
        />
      </View>
    </View>
  );
}

/** Marks the good and the dark hours along the slider. */
const Timeline = memo(function Timeline({ plan, nowMs }: { plan: StandPlan; nowMs: number }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.timeline}>
      {listHourStartsMs(nowMs, PLANNED_HOUR_COUNT).map((hourStartMs) => {
        const hour = findStandHour(plan, hourStartMs);
        const backgroundColor = hour && colors[getHourColors(hour).background];
        return <View key={hourStartMs} style={{ flex: 1, backgroundColor }} />;
      })}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  container: { paddingTop: SPACING.xs, borderTopWidth: 1, borderTopColor: colors.border },
  labels: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  summary: { flex: 1, textAlign: 'right' },
  controls: { flexDirection: 'row', marginHorizontal: -SPACING.md },
  track: { flex: 1 },
  slider: {
    width: `${100 / SLIDER_SCALE}%`,
    height: TOUCH_TARGETS.minimum,
    alignSelf: 'center',
    transform: [{ scale: SLIDER_SCALE }],
  },
  timeline: {
    position: 'absolute',
    right: SPACING.md,
    bottom: 0,
    left: SPACING.md,
    height: 10,
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.xs,
    pointerEvents: 'none',
  },
}));
