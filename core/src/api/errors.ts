import { z } from 'zod';

/** The body of every error response. */
export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

/** The API answered with an error response. `message` is written for the user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** The API did not answer: no network, a timeout, or a response from a proxy or captive portal. */
export class UnreachableError extends Error {
  override readonly name = 'UnreachableError';

  constructor(cause: unknown) {
    super("Can't reach Sidehill. Check your signal and try again.", { cause });
  }
}

/** Returns the text to show the user for `error`. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError || error instanceof UnreachableError
    ? error.message
    : 'Something went wrong. Try again.';
}
