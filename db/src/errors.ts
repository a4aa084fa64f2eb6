import { DrizzleQueryError } from 'drizzle-orm';

/** Network errors, and the SQLSTATE classes for lost connections, exhaustion and shutdown. */
const UNAVAILABLE_CODE_PATTERN =
  /^(EAI_AGAIN|ENOTFOUND|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|08...|53...|57P0.)$/;
/** The connection errors that `pg` identifies only by their message. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(connect |Connection terminated|Client has encountered a connection error|timeout exceeded)/;

/** Returns the driver's error without Drizzle's wrapper, whose message lists the query's values. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns whether a query failed because PostgreSQL was unavailable, so a retry can succeed. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return false;
  const code = 'code' in cause ? String(cause.code) : '';
  return UNAVAILABLE_CODE_PATTERN.test(code) || UNAVAILABLE_MESSAGE_PATTERN.test(cause.message);
}

/** Returns the error to print in a terminal: the driver's own, or one that names DATABASE_URL. */
export function toOperatorError(error: unknown): Error {
  const cause = unwrapQueryError(error);
  if (isDatabaseUnavailable(error)) {
    return new Error(`PostgreSQL at DATABASE_URL is unavailable (${String(cause)})`, { cause });
  }
  return cause instanceof Error ? cause : new Error(String(cause));
}
