import { useToast } from 'react-native-toast-notifications';
import { useServices } from '@/lib/services/hooks';

export function useCopyCoordinates(): (coordinates: string) => void {
  const { clipboard } = useServices().adapters;
  const toast = useToast();
  return (coordinates) =>
    void clipboard.copyText(coordinates).then(() => toast.show('Coordinates copied'));
}
