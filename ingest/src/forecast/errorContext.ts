import { inspect } from 'node:util';
import { unwrapQueryError } from '@sidehill/db/errors';

/** Returns an error whose message is `context` followed by the message of `error`. */
export function addErrorContext(context: string, error: unknown): Error {
  const cause = unwrapQueryError(error);
  // gdal3.js rejects with plain objects.
  const message = cause instanceof Error ? cause.message : inspect(cause);
  return new Error(`${context}: ${message}`, { cause });
}
