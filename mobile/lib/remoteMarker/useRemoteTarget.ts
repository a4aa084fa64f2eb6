import { calculateDeclinationDeg } from '@sidehill/core/compass';
import {
  type Sighting,
  sightingFormSchema,
  type SightingSource,
  toSighting,
} from '@sidehill/core/remoteMarker';
import { useMemo } from 'react';
import { useCurrentFix } from '@/lib/location/hooks';
import type { RemoteMarkerDraft } from './draft';

export interface RemoteTarget {
  /** Null while there is no current fix. */
  source: SightingSource | null;
  /** Null while the form is invalid or there is no source. */
  sighting: Sighting | null;
}

export function useRemoteTarget({ form, measuredRange }: RemoteMarkerDraft): RemoteTarget {
  const currentFix = useCurrentFix();
  const source = measuredRange?.fix ?? currentFix;
  return useMemo(() => {
    const { data } = sightingFormSchema.safeParse(form);
    if (!data || !source) return { source, sighting: null };
    return { source, sighting: toSighting(data, calculateDeclinationDeg(source, source.timeMs)) };
  }, [form, source]);
}
