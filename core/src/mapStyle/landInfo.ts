import { z } from 'zod';
import { LAND_ACCESS_LEVELS, LAND_CLASSES, type LandAccess, type LandClass } from '../tiles';
import { getLandClassLabel, LAND_ACCESS_LABELS, UNKNOWN_OWNER_LABEL } from './landLegend';
import { HUNTING_UNIT_AREA_LAYER_ID } from './layers/huntingUnits';
import { LAND_AREA_LAYER_ID } from './layers/land';

/** The layers to query at a point. They are in every style, also with their overlays off. */
export const LAND_INFO_LAYER_IDS = [LAND_AREA_LAYER_ID, HUNTING_UNIT_AREA_LAYER_ID];

export interface LandInfo {
  /** Null where the map has no ownership data. */
  landClass: LandClass | null;
  access: LandAccess | null;
  /** The agency or kind of owner, such as "US Forest Service", or "Owner unknown". */
  ownerText: string;
  /** The name of the area or of the parcel's owner. */
  nameText: string | null;
  accessText: string;
  unitText: string;
  /** The publishers of the data at the point, or null where there is none. */
  sourceText: string | null;
}

const parcelSchema = z.object({
  class: z.enum(LAND_CLASSES),
  name: z.string().optional(),
  access: z.enum(LAND_ACCESS_LEVELS).optional(),
  source: z.string(),
});
type Parcel = z.infer<typeof parcelSchema>;

// MapLibre Native does not report a queried feature's layer, so the properties identify it.
const huntingUnitSchema = z.object({
  class: z.undefined().optional(),
  name: z.string(),
  source: z.string(),
});

/** Describes a point from the `land` and `hunting_unit` features that contain it. */
export function describeLand(features: readonly { properties: unknown }[]): LandInfo {
  const parcels = features.flatMap(
    ({ properties }) => parcelSchema.safeParse(properties).data ?? [],
  );
  const units = features.flatMap(
    ({ properties }) => huntingUnitSchema.safeParse(properties).data ?? [],
  );
  const [parcel] = parcels.sort((left, right) => rankRestriction(right) - rankRestriction(left));
  const agreeingParcels = parcels.filter((other) => other.class === parcel?.class);
  const sources = [...agreeingParcels, ...units].map(({ source }) => source);

  return {
    landClass: parcel?.class ?? null,
    access: parcel?.access ?? null,
    ownerText: parcel ? getLandClassLabel(parcel.class) : UNKNOWN_OWNER_LABEL,
    nameText: agreeingParcels.find(({ name }) => name)?.name ?? null,
    accessText: describeAccess(parcel),
    unitText: joinDistinct(units.map(({ name }) => formatUnitName(name))) || 'Unit unknown',
    sourceText: joinDistinct(sources) || null,
  };
}

/** Where sources overlap, the highest rank is reported: an inholding must not read as public. */
function rankRestriction(parcel: Parcel): number {
  const accessRank = parcel.access ? LAND_ACCESS_LEVELS.indexOf(parcel.access) + 1 : 0;
  return accessRank + (needsOwnerPermission(parcel) ? LAND_ACCESS_LEVELS.length + 1 : 0);
}

function needsOwnerPermission(parcel: Parcel): boolean {
  return (parcel.class === 'private' || parcel.class === 'tribal') && parcel.access !== 'open';
}

function describeAccess(parcel: Parcel | undefined): string {
  if (parcel?.access) return LAND_ACCESS_LABELS[parcel.access];
  return parcel && needsOwnerPermission(parcel) ? 'Permission needed' : 'Access unknown';
}

/** Agencies publish either a bare number, such as "54", or a full name. */
function formatUnitName(name: string): string {
  return /^\d/.test(name) ? `Unit ${name}` : name;
}

function joinDistinct(texts: string[]): string {
  return [...new Set(texts)].join(', ');
}
