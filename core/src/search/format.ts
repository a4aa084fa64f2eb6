import type { Place } from './schemas';

/** Alaska has boroughs and census areas, which GNIS does not tell apart; Louisiana has parishes. */
const COUNTY_SUFFIXES = new Map([
  ['AK', ''],
  ['Alaska', ''],
  ['LA', ' Parish'],
  ['Louisiana', ' Parish'],
]);

/** Returns, for example, "Summit · Park County, Montana". */
export function formatPlaceDetails({ kind, county, region }: Place): string {
  const countyLabel = county && county + (COUNTY_SUFFIXES.get(region ?? '') ?? ' County');
  const area = [countyLabel, region].filter(Boolean).join(', ');
  return area ? `${kind} · ${area}` : kind;
}
