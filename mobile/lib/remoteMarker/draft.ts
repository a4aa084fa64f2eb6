import { normalizeBearingDeg } from '@sidehill/core/geodesy';
import type { RangefinderReading } from '@sidehill/core/rangefinder';
import {
  METERS_PER_RANGE_UNIT,
  type NorthReference,
  type RangeUnit,
  type SightingForm,
} from '@sidehill/core/remoteMarker';
import type { GpsFix } from '@sidehill/core/track';
import type { UnitSystem } from '@sidehill/core/units';
import type { HeadingState } from '@/lib/heading/headingService';

export type TypedFieldName = 'range' | 'bearing' | 'inclination';

/**
 * A remote marker that is being entered. Changing the unit or the north reference relabels a typed
 * value, but converts a measured one.
 */
export interface RemoteMarkerDraft {
  form: SightingForm;
  /** `fix` is where the rangefinder fired, so that walking on does not move the target. */
  measuredRange: { rangeM: number; fix: GpsFix | null } | null;
  isBearingMeasured: boolean;
}

export function createRemoteMarkerDraft(
  units: UnitSystem,
  northReference: NorthReference,
): RemoteMarkerDraft {
  const rangeUnit = units === 'imperial' ? 'yd' : 'm';
  return {
    form: { range: '', rangeUnit, bearing: '', northReference, inclination: '' },
    measuredRange: null,
    isBearingMeasured: false,
  };
}

export function applyText(
  draft: RemoteMarkerDraft,
  name: TypedFieldName,
  text: string,
): RemoteMarkerDraft {
  return {
    form: { ...draft.form, [name]: text },
    measuredRange: name === 'range' ? null : draft.measuredRange,
    isBearingMeasured: name !== 'bearing' && draft.isBearingMeasured,
  };
}

export function applyRangeUnit(draft: RemoteMarkerDraft, rangeUnit: RangeUnit): RemoteMarkerDraft {
  const { form, measuredRange } = draft;
  const range = measuredRange
    ? formatFieldValue(measuredRange.rangeM / METERS_PER_RANGE_UNIT[rangeUnit])
    : form.range;
  return { ...draft, form: { ...form, range, rangeUnit } };
}

/** Empties a measured bearing that cannot be converted because `declinationDeg` is null. */
export function applyNorthReference(
  draft: RemoteMarkerDraft,
  northReference: NorthReference,
  declinationDeg: number | null,
): RemoteMarkerDraft {
  const { form, isBearingMeasured } = draft;
  if (northReference === form.northReference) return draft;
  if (!isBearingMeasured) return { ...draft, form: { ...form, northReference } };
  if (declinationDeg === null) return applyMeasuredBearing(draft, null, northReference);
  const correctionDeg = northReference === 'true' ? declinationDeg : -declinationDeg;
  return applyMeasuredBearing(draft, Number(form.bearing) + correctionDeg, northReference);
}

/** Empties the bearing if there is no heading, so that an earlier bearing is never reused. */
export function applyHeading(
  draft: RemoteMarkerDraft,
  { magneticDeg, trueDeg }: HeadingState,
): RemoteMarkerDraft {
  const { northReference } = draft.form;
  if (magneticDeg === null) return applyMeasuredBearing(draft, null, northReference);
  return northReference === 'true' && trueDeg !== null
    ? applyMeasuredBearing(draft, trueDeg, 'true')
    : applyMeasuredBearing(draft, magneticDeg, 'magnetic');
}

/** Takes the bearing from `heading` if `reading` has no azimuth. */
export function applyReading(
  draft: RemoteMarkerDraft,
  { rangeM, inclinationDeg, azimuthDeg }: RangefinderReading,
  context: { azimuthReference: NorthReference; fix: GpsFix | null; heading: HeadingState },
): RemoteMarkerDraft {
  const form = { ...draft.form, inclination: formatFieldValue(inclinationDeg) };
  const measuredRange = { rangeM, fix: context.fix };
  const rangedDraft = applyRangeUnit({ ...draft, form, measuredRange }, form.rangeUnit);
  return azimuthDeg === null
    ? applyHeading(rangedDraft, context.heading)
    : applyMeasuredBearing(rangedDraft, azimuthDeg, context.azimuthReference);
}

function applyMeasuredBearing(
  draft: RemoteMarkerDraft,
  bearingDeg: number | null,
  northReference: NorthReference,
): RemoteMarkerDraft {
  const bearing = bearingDeg === null ? '' : formatFieldValue(normalizeBearingDeg(bearingDeg));
  return {
    ...draft,
    form: { ...draft.form, bearing, northReference },
    isBearingMeasured: bearingDeg !== null,
  };
}

function formatFieldValue(value: number): string {
  return String(Math.round(value * 10) / 10);
}
