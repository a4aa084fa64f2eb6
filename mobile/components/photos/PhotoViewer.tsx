import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/lib/services/hooks';
import { NightFilter } from './NightFilter';

const MAX_SCALE = 6;

/** A photo that fills the screen, with pinch to zoom and drag to pan. */
export function PhotoViewer({ photoId }: { photoId: string }): ReactNode {
  const uri = useAccount().photos.getPhotoUri(photoId);
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const pinchGesture = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const panGesture = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const { x, y } = offset.get();
    const maxX = ((scale.get() - 1) * width) / 2;
    const maxY = ((scale.get() - 1) * height) / 2;
    offset.set({ x: clamp(x + changeX, -maxX, maxX), y: clamp(y + changeY, -maxY, maxY) });
  });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <Screen title="Photo" isScrollable={false}>
      <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture)}>
        <View style={styles.frame}>
          {uri !== null && (
            <Animated.Image
              alt="Marker photo"
              source={{ uri }}
              resizeMode="contain"
              style={[styles.image, zoomStyle]}
            />
          )}
          <NightFilter />
        </View>
      </GestureDetector>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  image: { flex: 1 },
});
