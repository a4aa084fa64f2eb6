/** `geo:` URIs (RFC 5870), with the `?q=lat,lon(label)` extension that map apps use for a name. */
import { latitudeSchema, longitudeSchema } from '../fields';
import type { Position } from '../geodesy';

const COORDINATES = String.raw`(?<lat>-?\d+(?:\.\d+)?),(?<lon>-?\d+(?:\.\d+)?)`;
const PATH_PATTERN = new RegExp(String.raw`^geo:${COORDINATES}(?:[,;?]|$)`, 'i');
const QUERY_PATTERN = new RegExp(String.raw`[?&]q=${COORDINATES}(?:\((?<label>[^&]*)\))?(?:&|$)`);

export interface GeoUriContent extends Position {
  name?: string;
}

/** Six decimals resolve about 0.1 m. */
export function createGeoUri({ lat, lon, name }: Required<GeoUriContent>): string {
  const coordinates = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  const label = encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
  return `geo:${coordinates}?q=${coordinates}(${label})`;
}

/** Returns null unless `text` is a `geo:` URI of a WGS 84 position. */
export function parseGeoUri(text: string): GeoUriContent | null {
  if (!PATH_PATTERN.test(text) || /;crs=(?!wgs84)/i.test(text)) return null;
  // With a `q` parameter the path is only a hint, and usually 0,0.
  const groups = (/[?&]q=/.test(text) ? QUERY_PATTERN : PATH_PATTERN).exec(text)?.groups;
  if (!groups) return null;
  try {
    return {
      lat: latitudeSchema.parse(Number(groups.lat)),
      lon: longitudeSchema.parse(Number(groups.lon)),
      name: groups.label ? decodeURIComponent(groups.label.replaceAll('+', ' ')) : undefined,
    };
  } catch {
    return null;
  }
}
