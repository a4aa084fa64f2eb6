import { Linking } from 'react-native';

/** Opens Sidehill's page in the phone's settings, where the user grants permissions. */
export function openSettings(): void {
  void Linking.openSettings();
}
