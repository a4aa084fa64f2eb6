import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

export const SHARE_DURATION_MS = 12 * millisecondsInHour;
export const POSITION_INTERVALS_MS = { foreground: 15_000, background: 60_000 } as const;
/** The server sends the peer list on each socket at least this often. */
export const HEARTBEAT_INTERVAL_MS = 15_000;
export const MAX_CONTACT_COUNT = 50;
const STALE_AGE_MS = 5 * millisecondsInMinute;

/** The application's WebSocket close codes: 4000 plus the equivalent HTTP status. */
export const SOCKET_CLOSE_CODES = { signedOut: 4401, proRequired: 4403 } as const;

export function isPositionStale({ t }: { t: string }, nowMs: number): boolean {
  return nowMs - Date.parse(t) >= STALE_AGE_MS;
}
