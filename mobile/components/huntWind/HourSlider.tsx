import { RADII, TOUCH_TARGETS } from '@sidehill/core/theme';
import { listHourStartsMs } from '@sidehill/core/weather';
import {
  findStandHour,
  getHourColors,
  MAX_HOUR_OFFSET,
  PLANNED_HOUR_COUNT,
  type StandPlan,
} from '@sidehill/core/wind';
import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { createStylesHook, useColors } from '@/lib/theme/useTheme';

const THUMB_WIDTH = 12;

interface HourSliderProps {
  plan?: StandPlan;
  nowMs: number;
  hourOffset: number;
  /** What a screen reader says for `hourOffset`. */
  hourLabel: string;
  onChange: (hourOffset: number) => void;
}

/** A timeline that takes a tap or a drag anywhere. A native slider is too thin for a glove. */
export function HourSlider({
  plan,
  nowMs,
  hourOffset,
  hourLabel,
  onChange,
}: HourSliderProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const hourWidth = width / PLANNED_HOUR_COUNT;

  function selectHour(requestedOffset: number): void {
    const newOffset = clamp(requestedOffset, 0, MAX_HOUR_OFFSET);
    if (newOffset !== hourOffset) onChange(newOffset);
  }

  const dragGesture = Gesture.Pan()
    .withTestId('hour-drag')
    .minDistance(0)
    .runOnJS(true)
    .onBegin(({ x }) => selectHour(Math.floor(x / hourWidth)))
    .onUpdate(({ x }) => selectHour(Math.floor(x / hourWidth)));

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Hours ahead"
        aria-valuetext={hourLabel}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectHour(hourOffset + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View style={styles.track}>{plan && <HourColors plan={plan} nowMs={nowMs} />}</View>
        <View
          style={[styles.thumb, { left: `${(100 * (hourOffset + 0.5)) / PLANNED_HOUR_COUNT}%` }]}
        />
      </View>
    </GestureDetector>
  );
}

/** Marks the good and the dark hours along the track. */
const HourColors = memo(function HourColors({ plan, nowMs }: { plan: StandPlan; nowMs: number }) {
  const colors = useColors();
  return listHourStartsMs(nowMs, PLANNED_HOUR_COUNT).map((hourStartMs) => {
    const hour = findStandHour(plan, hourStartMs);
    const backgroundColor = hour && colors[getHourColors(hour).background];
    return <View key={hourStartMs} style={{ flex: 1, backgroundColor }} />;
  });
});

const useStyles = createStylesHook((colors) => ({
  slider: { flex: 1, height: TOUCH_TARGETS.field, justifyContent: 'center' },
  track: {
    height: 20,
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADII.xs,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_WIDTH,
    height: 44,
    marginLeft: -THUMB_WIDTH / 2,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: RADII.pill,
    backgroundColor: colors.text,
  },
}));
