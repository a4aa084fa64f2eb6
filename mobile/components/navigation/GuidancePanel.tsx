import { calculateDeviation, describeDeviation, type Guidance } from '@sidehill/core/navigation';
import { SPACING } from '@sidehill/core/theme';
import { MIN_MOVING_SPEED_MPS } from '@sidehill/core/track';
import { formatBearing, formatCardinalPoint, formatDistance } from '@sidehill/core/units';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CompassNotice } from '@/components/compass/CompassNotice';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useHeading } from '@/lib/heading/useHeading';
import { useCurrentFix } from '@/lib/location/hooks';
import { usePreference } from '@/lib/preferences/usePreference';
import { useUnits } from '@/lib/profile/hooks';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';
import { GuidanceArrow } from './GuidanceArrow';

interface GuidancePanelProps {
  guidance: Guidance;
  isLocked: boolean;
}

/** The arrow, distance and bearing. The screen stays on while it is shown. */
export function GuidancePanel({ guidance, isLocked }: GuidancePanelProps): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const units = useUnits();
  const [northReference] = usePreference('northReference');
  const { trueDeg, declinationDeg, status } = useHeading();
  const fix = useCurrentFix();

  // Without a compass, the direction of travel stands in for the heading.
  const courseDeg = fix && (fix.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS ? fix.courseDeg : null;
  const headingDeg = trueDeg ?? courseDeg;
  const deviation =
    headingDeg === null ? null : calculateDeviation(guidance.bearingDeg, headingDeg);
  const isOffCourse = isLocked && deviation !== null && deviation.isOffCourse;

  return (
    <>
      <View style={styles.panel}>
        <GuidanceArrow turnDeg={deviation && -deviation.deviationDeg} isOffCourse={isOffCourse} />
        <View style={styles.figures}>
          <Text variant="display">{formatDistance(guidance.distanceM, units)}</Text>
          <Text
            variant="heading"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_FONT_SCALES.fixedCell}
          >
            {northReference === 'magnetic' && declinationDeg !== null
              ? describeBearing(guidance.bearingDeg - declinationDeg, 'magnetic')
              : describeBearing(guidance.bearingDeg, 'true')}
          </Text>
          {isLocked && deviation && (
            <Text
              variant="strong"
              color={isOffCourse ? 'warningText' : 'text'}
              maxFontSizeMultiplier={MAX_FONT_SCALES.control}
            >
              {describeDeviation(deviation)}
            </Text>
          )}
        </View>
      </View>
      <CompassNotice status={status} />
    </>
  );
}

export function ArrivalPanel({ guidance }: { guidance: Guidance }): ReactNode {
  const units = useUnits();
  return (
    <View aria-live="polite" style={styles.panel}>
      <IconTile name="checkmark" size={72} />
      <View style={styles.figures}>
        <Text variant="display">Arrived</Text>
        <Text color="secondaryText">{formatDistance(guidance.distanceM, units)} from the spot</Text>
      </View>
    </View>
  );
}

function describeBearing(bearingDeg: number, northReference: string): string {
  return `${formatBearing(bearingDeg)} ${formatCardinalPoint(bearingDeg)} ${northReference}`;
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sheet },
  figures: { flex: 1 },
});
