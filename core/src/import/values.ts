const DECIMAL_PATTERN = /^[+-]?(?:\d+(?:[.,]\d*)?|\.\d+)(?:e[+-]?\d{1,2})?$/i;
const DATE_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d[\d:.]*) ?(Z|[+-]\d\d:?\d\d)?)?$/;
const UTC_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.000)?Z$/;
const MAX_TIME_MS = Date.UTC(10_000, 0);

/**
 * Returns the number in `text`, or null. A decimal comma is accepted, since some apps write their
 * locale's, and neither format has thousands separators.
 */
export function parseDecimal(text = ''): number | null {
  if (text === '') return null;
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText)) return null;
  const value = Number(trimmedText.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** Like `parseDecimal`, but a negative value, which receivers use for "unknown", is null. */
export function parseMagnitude(text?: string): number | null {
  const value = parseDecimal(text);
  return value !== null && value >= 0 ? value : null;
}

/** Returns an ISO 8601 date or time as a UTC timestamp, or null. A time without a zone is UTC. */
export function parseTimestamp(text = ''): string | null {
  // Nearly every track point has this form, and `toISOString` is slow.
  if (isValidUtcTime(text)) return `${text.slice(0, 19)}.000Z`;
  const match = DATE_TIME_PATTERN.exec(text);
  if (match === null) return null;
  const [, date, time = '00:00', zone = 'Z'] = match;
  const timeMs = Date.parse(`${date}T${time}${zone}`);
  // Time zero and earlier are what apps write for "unknown".
  return timeMs > 0 && timeMs < MAX_TIME_MS ? new Date(timeMs).toISOString() : null;
}

/** Returns whether `text` is an existing time after 1970, in UTC and whole seconds. */
function isValidUtcTime(text: string): boolean {
  if (!UTC_TIME_PATTERN.test(text)) return false;
  const date = new Date(text);
  // `Date` moves 30 February and 24:00 to a later day.
  return date.getTime() > 0 && date.getUTCDate() === Number(text.slice(8, 10));
}
