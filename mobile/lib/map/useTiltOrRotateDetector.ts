import { calculateTurnDeg, toDegrees } from '@sidehill/core/geodesy';
import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

const MIN_ROTATION_DEG = 30;
const MIN_TILT_DISTANCE = 80;
/** A larger change in the distance between the fingers makes the gesture a pinch. */
const MAX_SPAN_CHANGE_FRACTION = 0.25;

interface TouchPair {
  centerX: number;
  centerY: number;
  span: number;
  angleDeg: number;
}

/**
 * Returns touch handlers that call `onDetect` once per two-finger tilt or rotate gesture. MapLibre
 * reports nothing for a disabled gesture, and these handlers take no touch from it.
 */
export function useTiltOrRotateDetector(
  onDetect: () => void,
): Pick<ViewProps, 'onTouchStart' | 'onTouchMove'> {
  const startRef = useRef<TouchPair | null>(null);
  return {
    onTouchStart(event) {
      startRef.current = getTouchPair(event);
    },
    onTouchMove(event) {
      const current = getTouchPair(event);
      const gesture = startRef.current && current && classifyGesture(startRef.current, current);
      if (gesture) startRef.current = null;
      if (gesture === 'rotate' || gesture === 'tilt') onDetect();
    },
  };
}

function getTouchPair({ nativeEvent }: GestureResponderEvent): TouchPair | null {
  const [first, second] = nativeEvent.touches;
  if (!first || !second) return null;
  const [deltaX, deltaY] = [second.pageX - first.pageX, second.pageY - first.pageY];
  return {
    centerX: first.pageX + deltaX / 2,
    centerY: first.pageY + deltaY / 2,
    span: Math.hypot(deltaX, deltaY),
    angleDeg: toDegrees(Math.atan2(deltaY, deltaX)),
  };
}

function classifyGesture(
  start: TouchPair,
  current: TouchPair,
): 'pinch' | 'pan' | 'rotate' | 'tilt' | null {
  // Doubling the angles makes the result independent of the order of the two touches.
  const rotationDeg = calculateTurnDeg(2 * start.angleDeg, 2 * current.angleDeg) / 2;
  if (Math.abs(current.span / start.span - 1) > MAX_SPAN_CHANGE_FRACTION) return 'pinch';
  if (Math.abs(rotationDeg) > MIN_ROTATION_DEG) return 'rotate';
  if (Math.abs(current.centerX - start.centerX) > MIN_TILT_DISTANCE) return 'pan';
  if (Math.abs(current.centerY - start.centerY) > MIN_TILT_DISTANCE) return 'tilt';
  return null;
}
