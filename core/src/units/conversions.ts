export const UNIT_SYSTEMS = ['imperial', 'metric'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_YARD = 0.9144;
export const METERS_PER_MILE = 1609.344;
export const SQUARE_METERS_PER_ACRE = 4046.86;
export const SQUARE_METERS_PER_HECTARE = 10_000;
export const KPH_PER_MPS = 3.6;
export const KPH_PER_MPH = METERS_PER_MILE / 1000;
