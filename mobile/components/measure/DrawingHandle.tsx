import { ViewAnnotation, type ViewAnnotationEvent } from '@maplibre/maplibre-react-native';
import type { LonLat } from '@sidehill/core/geodesy';
import { addUndoStep, moveHandle } from '@sidehill/core/measure';
import { RADII, TOUCH_TARGETS } from '@sidehill/core/theme';
import { memo, type ReactNode } from 'react';
import { type NativeSyntheticEvent, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/lib/services/hooks';
import { createStylesHook } from '@/lib/theme/useTheme';

interface DrawingHandleProps {
  index: number;
  lonLat: LonLat;
}

/** A numbered point of the drawing. The native map starts a drag after a long press. */
export const DrawingHandle = memo(function DrawingHandle({
  index,
  lonLat,
}: DrawingHandleProps): ReactNode {
  const { adapters, measure } = useAccount();
  const styles = useStyles();

  function startDrag(): void {
    adapters.haptics.signalSelection();
    measure.updateDrawing(addUndoStep);
  }

  function followDrag({ nativeEvent }: NativeSyntheticEvent<ViewAnnotationEvent>): void {
    measure.updateDrawing((drawing) => moveHandle(drawing, index, nativeEvent.lngLat));
  }

  return (
    <ViewAnnotation
      draggable
      lngLat={lonLat}
      onDragStart={startDrag}
      onDrag={followDrag}
      onDragEnd={followDrag}
    >
      <View accessible aria-label={`Point ${index + 1}`} style={styles.target}>
        <View style={styles.disc}>
          <Text variant="smallest" color="onAccent" allowFontScaling={false}>
            {index + 1}
          </Text>
        </View>
      </View>
    </ViewAnnotation>
  );
});

const useStyles = createStylesHook((colors) => ({
  target: {
    width: TOUCH_TARGETS.minimum,
    height: TOUCH_TARGETS.minimum,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.positionOutline,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
