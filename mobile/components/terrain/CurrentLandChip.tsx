import { calculateDistanceM, type Position } from '@sidehill/core/geodesy';
import { findLand } from '@sidehill/core/offline';
import { SPACING } from '@sidehill/core/theme';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapButton } from '@/components/map/MapButton';
import { Text } from '@/components/ui/Text';
import { useCurrentFix } from '@/lib/location/hooks';
import { useAccount } from '@/lib/services/hooks';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';

/** About 5 m, so that GPS drift does not repeat the look-up. */
const STEPS_PER_DEGREE = 20_000;
/** The previous result stays on screen during a look-up, but only this far from its position. */
const MAX_RESULT_DISTANCE_M = 30;

/** Says whose land the user is on. It is hidden where that is unknown. */
export function CurrentLandChip(): ReactNode {
  const { map, terrain } = useAccount();
  const fix = useCurrentFix();
  const position = fix && roundPosition(fix);
  const { data: result } = useQuery({
    queryKey: ['currentLand', position],
    queryFn: position
      ? async () => ({ position, land: await findLand(terrain.readFile, position) })
      : skipToken,
    placeholderData: keepPreviousData,
  });
  if (!position || !result?.land.landClass) return null;
  if (calculateDistanceM(result.position, position) > MAX_RESULT_DISTANCE_M) return null;

  const { land } = result;
  const details = `${land.accessText} · ${land.unitText}`;
  return (
    <MapButton
      label={`You are on ${land.ownerText} · ${details}`}
      onPress={() => map.setMode({ name: 'point', position })}
      style={styles.chip}
    >
      <View style={styles.text}>
        <Text
          variant="label"
          color="onMapControl"
          maxFontSizeMultiplier={MAX_FONT_SCALES.fixedCell}
        >
          You are on {land.ownerText}
        </Text>
        <Text
          variant="caption"
          color="onMapControl"
          maxFontSizeMultiplier={MAX_FONT_SCALES.fixedCell}
        >
          {details}
        </Text>
      </View>
    </MapButton>
  );
}

function roundPosition({ lat, lon }: Position): Position {
  const roundDegrees = (degrees: number): number =>
    Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
  return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', paddingVertical: SPACING.xs, paddingHorizontal: SPACING.md },
  text: { flexShrink: 1 },
});
