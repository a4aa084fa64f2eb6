const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|\.\d+)(e[+-]?\d{1,2})?$/i;
const DATE_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d[\d:.]*) ?(Z|[+-]\d\d:?\d\d)?)?$/;

/**
 * Returns the number in `text`, or null. A decimal comma is accepted, since some apps write their
 * locale's, and neither format has thousands separators.
 */
export function parseDecimal(text = ''): number | null {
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
  const match = DATE_TIME_PATTERN.exec(text);
  if (match === null) return null;
  const [, date, time = '00:00', zone = 'Z'] = match;
  const timeMs = Date.parse(`${date}T${time}${zone}`);
  // Time zero and earlier are what apps write for "unknown".
  return timeMs > 0 && timeMs < Date.UTC(10_000, 0) ? new Date(timeMs).toISOString() : null;
}
