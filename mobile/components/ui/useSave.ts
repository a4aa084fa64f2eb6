import { useToast } from 'react-native-toast-notifications';
import { useServices } from '@/lib/services/hooks';
import { getSaveFailureMessage } from '@/lib/storage/saveFailure';

/**
 * Returns a function that calls `writeChange` and tells the user the outcome. It returns false
 * if `writeChange` threw, so that the caller keeps the user's input on screen.
 */
export function useSave(): (writeChange: () => unknown, successMessage?: string) => boolean {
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
