import { getMapImageId } from '@sidehill/core/recordLayers';
import type { MarkerIcon, RecordColor } from '@sidehill/core/records';
import { RADII } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { MARKER_IMAGES } from '@/components/map/markerImages';
import { createStylesHook } from '@/lib/theme/useTheme';
import { useRecordColor } from '@/lib/theme/useRecordColor';

interface MarkerGlyphProps {
  icon: MarkerIcon;
  fill: string;
  size: number;
}

export function MarkerGlyph({ icon, fill, size }: MarkerGlyphProps): ReactNode {
  return (
    <Image
      aria-hidden
      source={MARKER_IMAGES[getMapImageId(icon, 'light')]}
      tintColor={fill}
      style={{ width: size, height: size }}
    />
  );
}

/** A marker as the map draws it: its icon on a disc of its colour. */
export function MarkerBadge({ icon, color }: { icon: MarkerIcon; color: RecordColor }): ReactNode {
  const styles = useStyles();
  const { fill, glyph } = useRecordColor(color);
  return (
    <View style={[styles.disc, { backgroundColor: fill }]}>
      <MarkerGlyph icon={icon} fill={glyph} size={26} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: RADII.pill,
  },
}));
