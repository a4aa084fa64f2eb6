import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { MarkerEditor } from '@/components/markers/MarkerEditor';
import { createMarkerFields } from '@/lib/records/defaults';
import { useServices } from '@/lib/services/hooks';

export default function NewMarkerRoute(): ReactNode {
  const { lat, lon, ...options } = useLocalSearchParams<{
    lat: string;
    lon: string;
    name?: string;
    photoId?: string;
  }>();
  const [openedAtMs] = useState(useServices().adapters.clock.getNowMs);
  return (
    <MarkerEditor
      marker={createMarkerFields({ lat: Number(lat), lon: Number(lon) }, openedAtMs, options)}
    />
  );
}
