import type { RangefinderReading } from '@sidehill/core/rangefinder';
import {
  METERS_PER_RANGE_UNIT,
  type NorthReference,
  type SightingForm,
} from '@sidehill/core/remoteMarker';
import type { GpsFix } from '@sidehill/core/track';
import type { UnitSystem } from '@sidehill/core/units';
import type { HeadingState } from '@/lib/heading/headingService';

/** A remote marker that is being entered. */
export interface RemoteMarkerDraft {
  form: SightingForm;
  /** The fix at which the rangefinder fired, so that walking on does not move the target. */
  readingFix: GpsFix | null;
}

export function createRemoteMarkerDraft(
  units: UnitSystem,
  northReference: NorthReference,
): RemoteMarkerDraft {
  const rangeUnit = units === 'imperial' ? 'yd' : 'm';
  return {
    form: { range: '', rangeUnit, bearing: '', northReference, inclination: '' },
    readingFix: null,
  };
}

/** Empties the bearing if there is no heading, so that an earlier bearing is never reused. */
export function applyHeading(
  form: SightingForm,
  { magneticDeg, trueDeg }: HeadingState,
): SightingForm {
  if (magneticDeg === null) return { ...form, bearing: '' };
  return form.northReference === 'true' && trueDeg !== null
    ? { ...form, bearing: formatFieldValue(trueDeg) }
    : { ...form, bearing: formatFieldValue(magneticDeg), northReference: 'magnetic' };
}

/** Takes the bearing from `heading` if `reading` has no azimuth. */
export function applyReading(
  form: SightingForm,
  reading: RangefinderReading,
  azimuthReference: NorthReference,
  heading: HeadingState,
): SightingForm {
  const rangedForm = {
    ...form,
    range: formatFieldValue(reading.rangeM / METERS_PER_RANGE_UNIT[form.rangeUnit]),
    inclination: formatFieldValue(reading.inclinationDeg),
  };
  return reading.azimuthDeg === null
    ? applyHeading(rangedForm, heading)
    : {
        ...rangedForm,
        bearing: formatFieldValue(reading.azimuthDeg),
        northReference: azimuthReference,
      };
}

function formatFieldValue(value: number): string {
  return String(Math.round(value * 10) / 10);
}
