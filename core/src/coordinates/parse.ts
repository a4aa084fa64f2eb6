import { type Position, wrapLongitude } from '../geodesy';
import { mgrs } from './mgrs';

/** Zone 1 to 60, latitude band, 100 km square, then easting and northing of equal length. */
const MGRS_PATTERN = /^(?:0?[1-9]|[1-5]\d|60)[C-HJ-NP-X][A-HJ-NP-Z][A-HJ-NP-V](?:\d\d){1,5}$/;

/** Degrees, optionally followed by minutes and seconds. Only the last number has a fraction. */
const ANGLE = String.raw`\d{1,3}(?: \d{1,2}){0,2}(?:\.\d+)?`;
const DEGREES = String.raw`\d{1,3}(?:\.\d+)?`;
const NORTH_SOUTH = '(?<latSign>[NS])';
const EAST_WEST = '(?<lonSign>[EW])';

const DEGREE_PATTERNS = [
  `(?<lat>${ANGLE}) ?${NORTH_SOUTH}[ ,]?(?<lon>${ANGLE}) ?${EAST_WEST}`,
  `(?<lon>${ANGLE}) ?${EAST_WEST}[ ,]?(?<lat>${ANGLE}) ?${NORTH_SOUTH}`,
  `${NORTH_SOUTH} ?(?<lat>${ANGLE})[ ,]?${EAST_WEST} ?(?<lon>${ANGLE})`,
  `(?<latSign>[+-]?)(?<lat>${ANGLE})(?:,| (?=[+-]))(?<lonSign>[+-]?)(?<lon>${ANGLE})`,
  // Without a fraction, "45 30" is more likely an unfinished latitude than a position.
  String.raw`(?<latSign>[+-]?)(?<lat>\d{1,2}\.\d+) (?<lon>${DEGREES})`,
].map((source) => new RegExp(`^${source}$`));

/**
 * Returns the position that `text` gives in decimal degrees, degrees and minutes,
 * degrees-minutes-seconds or MGRS, or null if it is none of these.
 */
export function parseCoordinates(text: string): Position | null {
  const upperCaseText = text.toUpperCase();
  const position = parseMgrs(upperCaseText) ?? parseDegrees(upperCaseText);
  return position && Math.abs(position.lat) <= 90 && Math.abs(position.lon) <= 180
    ? position
    : null;
}

function parseMgrs(text: string): Position | null {
  const reference = text.replace(/\s/g, '');
  if (!MGRS_PATTERN.test(reference)) return null;
  const [lon, lat] = mgrs.toPoint(reference);
  return { lat, lon: wrapLongitude(lon) };
}

function parseDegrees(text: string): Position | null {
  const normalizedText = text
    .replace(/[−–]/g, '-')
    .replace(/[\s°º'"′″’”:()]+/g, ' ')
    .replace(/ ?[,;] ?/g, ',')
    .trim();
  const groups = DEGREE_PATTERNS.map((pattern) => pattern.exec(normalizedText)?.groups).find(
    (match) => match !== undefined,
  );
  if (!groups) return null;
  const lat = parseAngleDeg(groups.lat!, groups.latSign);
  const lon = parseAngleDeg(groups.lon!, groups.lonSign);
  return lat === null || lon === null ? null : { lat, lon };
}

function parseAngleDeg(angle: string, sign = ''): number | null {
  const [degrees = 0, minutes = 0, seconds = 0] = angle.split(' ').map(Number);
  if (minutes >= 60 || seconds >= 60) return null;
  const magnitudeDeg = degrees + minutes / 60 + seconds / 3600;
  return ['-', 'S', 'W'].includes(sign) ? -magnitudeDeg : magnitudeDeg;
}
