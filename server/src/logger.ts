import { unwrapQueryError } from '@sidehill/db/errors';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

export type { Logger };

/** Returns a JSON logger that writes to `destination`, by default stdout. Log errors as `err`. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: serializeError } },
    destination,
  );
}

/** Omits query parameters and PostgreSQL's `detail`, which can hold tokens and coordinates. */
function serializeError(error: unknown): object {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return { type: typeof cause };
  const code = 'code' in cause ? cause.code : undefined;
  return { type: cause.constructor.name, code, message: cause.message, stack: cause.stack };
}
