import type { Preferences } from '@/lib/preferences/preferencesService';
import { usePreference } from '@/lib/preferences/usePreference';
import type { HeadingState } from './headingService';
import { useHeading } from './useHeading';

interface DisplayedHeading extends HeadingState {
  headingDeg: number | null;
  /** The reference of `headingDeg`. */
  northReference: Preferences['northReference'];
}

/** Returns the heading from the preferred north, or from magnetic north without a position. */
export function useDisplayedHeading(): DisplayedHeading {
  const heading = useHeading();
  const [preferredReference] = usePreference('northReference');
  return preferredReference === 'true' && heading.trueDeg !== null
    ? { ...heading, headingDeg: heading.trueDeg, northReference: 'true' }
    : { ...heading, headingDeg: heading.magneticDeg, northReference: 'magnetic' };
}
