import { useWindowDimensions } from 'react-native';

/** The narrowest screen that the layouts fit at the default text size. */
const MIN_LAYOUT_WIDTH = 320;

/** Returns true if the phone's text size setting leaves room for fewer columns than usual. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_LAYOUT_WIDTH;
}
