import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export interface Haptics {
  signalSuccess(): void;
  signalSelection(): void;
}

export const nativeHaptics: Haptics = {
  signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  signalSelection: () => void selectionAsync(),
};
