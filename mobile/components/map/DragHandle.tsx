import { ViewAnnotation } from '@maplibre/maplibre-react-native';
import type { LonLat } from '@sidehill/core/geodesy';
import { RADII, TOUCH_TARGETS } from '@sidehill/core/theme';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/lib/services/hooks';
import { createStylesHook } from '@/lib/theme/useTheme';
import { StyleLoadCountContext } from './StyleLoadCountContext';

interface DragHandleProps {
  /** The accessibility label. */
  label: string;
  /** Drawn on the handle. */
  text?: string;
  lonLat: LonLat;
  /** If false, `onDrag` is called only when the drag ends. */
  isLive?: boolean;
  onDragStart?: () => void;
  onDrag: (lonLat: LonLat) => void;
}

/** A point on the map that the user can drag. The native map starts a drag after a long press. */
export function DragHandle({
  label,
  text,
  lonLat,
  isLive = true,
  onDragStart,
  onDrag,
}: DragHandleProps): ReactNode {
  const { haptics } = useServices().adapters;
  const styles = useStyles();
  const styleLoadCount = use(StyleLoadCountContext);

  function startDrag(): void {
    haptics.signalSelection();
    onDragStart?.();
  }

  return (
    <ViewAnnotation
      // Android stores the handle's image in the style, and does not add it to the next one.
      key={styleLoadCount}
      draggable
      lngLat={lonLat}
      onDragStart={startDrag}
      onDrag={({ nativeEvent }) => isLive && onDrag(nativeEvent.lngLat)}
      onDragEnd={({ nativeEvent }) => onDrag(nativeEvent.lngLat)}
    >
      <View accessible aria-label={label} style={styles.target}>
        <View style={styles.disc}>
          <Text variant="smallest" color="onAccent" allowFontScaling={false}>
            {text}
          </Text>
        </View>
      </View>
    </ViewAnnotation>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    width: TOUCH_TARGETS.field,
    height: TOUCH_TARGETS.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.positionOutline,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
