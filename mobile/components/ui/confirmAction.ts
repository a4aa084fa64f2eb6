import { Alert } from 'react-native';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** Asks in a native dialog before a destructive action. */
export function confirmAction({ title, message, confirmLabel, onConfirm }: Confirmation): void {
  Alert.alert(
    title,
    message,
    [
      { text: 'Cancel', style: 'cancel' },
      { text: confirmLabel, style: 'destructive', onPress: () => onConfirm() },
    ],
    { cancelable: true },
  );
}

export function confirmDiscard(onConfirm: () => void): void {
  confirmAction({ title: 'Discard your changes?', confirmLabel: 'Discard', onConfirm });
}
