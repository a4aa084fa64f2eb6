import { Keyboard } from 'react-native';
import { useMapPress } from '@/lib/map/hooks';

/** While mounted, a tap on the map closes the keyboard instead of replacing the open sheet. */
export function MapPressBlocker(): null {
  useMapPress(() => Keyboard.dismiss());
  return null;
}
