import { formatCoordinates } from '@sidehill/core/coordinates';
import { RADII, SPACING, TYPE_SCALE } from '@sidehill/core/theme';
import { formatElevation } from '@sidehill/core/units';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { LocationNotice } from '@/components/map/LocationNotice';
import { IconButton } from '@/components/ui/IconButton';
import { MetricTile } from '@/components/ui/MetricTile';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useCopyCoordinates } from '@/components/ui/useCopyCoordinates';
import { useCurrentFix } from '@/lib/location/hooks';
import { useUser } from '@/lib/profile/hooks';
import { useAccount } from '@/lib/services/hooks';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';
import { createStylesHook } from '@/lib/theme/useTheme';

export function PositionPanel(): ReactNode {
  const { location, profile } = useAccount();
  const styles = useStyles();
  const copyCoordinates = useCopyCoordinates();
  const { coordFormat, units } = useUser();
  const fix = useCurrentFix();
  const isLocationOff = useStore(
    location.store,
    (state) => state.permission === 'denied' || state.isUnavailable,
  );
  if (isLocationOff) return <LocationNotice />;
  if (!fix) return <Notice icon="locate-outline" message="Waiting for GPS. Move into the open." />;

  const coordinates = formatCoordinates(fix, coordFormat);

  return (
    <Section title="Your position">
      <View style={styles.card}>
        <Text
          variant="coordinates"
          maxFontSizeMultiplier={MAX_FONT_SCALES.control}
          style={styles.coordinates}
        >
          {coordinates}
        </Text>
        <IconButton
          icon="copy-outline"
          label="Copy coordinates"
          onPress={() => copyCoordinates(coordinates)}
        />
      </View>
      <SegmentedControl
        label="Coordinate format"
        options={{ dd: 'Decimal', mgrs: 'MGRS' }}
        value={coordFormat}
        onChange={(value) => profile.updateSettings({ coordFormat: value })}
      />
      <Row>
        <MetricTile
          label="Elevation"
          value={fix.altM === null ? '–' : formatElevation(fix.altM, units)}
        />
        <MetricTile label="GPS accuracy" value={`± ${formatElevation(fix.accuracyM, units)}`} />
      </Row>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.md,
    backgroundColor: colors.card,
  },
  coordinates: { flex: 1, ...TYPE_SCALE.heading },
}));
