import { SPACING } from '@sidehill/core/theme';
import { formatDayAndHour, formatStandHour, MAX_HOUR_OFFSET } from '@sidehill/core/wind';
import { type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { HuntWindSelection } from '@/lib/huntWind/hooks';
import { useUnits } from '@/lib/profile/hooks';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';
import { createStylesHook } from '@/lib/theme/useTheme';
import { HourSlider } from './HourSlider';

interface HourPickerProps {
  selection: HuntWindSelection;
  hourOffset: number;
  onChange: (hourOffset: number) => void;
}

export function HourPicker({ selection, hourOffset, onChange }: HourPickerProps): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  const { hourStartMs, nowMs, plan, standHour } = selection;
  const hourLabel = hourOffset === 0 ? 'Now' : formatDayAndHour(hourStartMs, nowMs);
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Text variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALES.fixedCell}>
          {hourLabel}
        </Text>
        {plan && (
          <Text
            variant="label"
            color={standHour?.rating === 'good' ? 'accentText' : 'secondaryText'}
            maxFontSizeMultiplier={MAX_FONT_SCALES.fixedCell}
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
        <HourSlider
          plan={plan}
          nowMs={nowMs}
          hourOffset={hourOffset}
          hourLabel={hourLabel}
          onChange={onChange}
        />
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

const useStyles = createStylesHook((colors) => ({
  container: { paddingTop: SPACING.xs, borderTopWidth: 1, borderTopColor: colors.border },
  labels: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  summary: { flex: 1, textAlign: 'right' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: -SPACING.md,
  },
}));
