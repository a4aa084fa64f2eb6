import { useRef } from 'react';
import { useToast } from 'react-native-toast-notifications';
import { useServices } from '@/lib/services/hooks';
import { getSaveFailureMessage } from '@/lib/storage/saveFailure';

type SaveChange = (writeChange: () => unknown, successMessage?: string) => boolean;

/**
 * Returns a function that calls `writeChange` and tells the user the outcome. It returns false
 * if `writeChange` threw, so that the caller keeps the user's input on screen.
 */
export function useSave(): SaveChange {
  const toast = useToast();
  const { haptics } = useServices().adapters;

  return (writeChange, successMessage) => {
    try {
      writeChange();
    } catch (error) {
      toast.show(getSaveFailureMessage(error), { type: 'danger' });
      return false;
    }
    haptics.signalSuccess();
    if (successMessage) toast.show(successMessage);
    return true;
  };
}

/**
 * `useSave` for a form that closes after saving. Once a write has succeeded, the function writes
 * nothing and returns false, so that a double tap creates one record.
 */
export function useSaveOnce(): SaveChange {
  const saveChange = useSave();
  const isSavedRef = useRef(false);
  return (writeChange, successMessage) => {
    if (isSavedRef.current) return false;
    isSavedRef.current = saveChange(writeChange, successMessage);
    return isSavedRef.current;
  };
}
