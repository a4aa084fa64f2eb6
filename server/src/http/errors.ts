import { isDatabaseUnavailable } from '@sidehill/db/errors';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Logger } from '../logger';
import type { AppEnv } from './router';

/** Thrown to answer with an error response. Clients show `message` to the user. */
export class HttpError extends Error {
  override readonly name = 'HttpError';
  readonly status: ContentfulStatusCode;
  readonly code: string;

  constructor(status: ContentfulStatusCode, code: string, message: string, options?: ErrorOptions) {
    super(message, options);
    this.status = status;
    this.code = code;
  }
}

export function createInvalidRequestError(message: string): HttpError {
  return new HttpError(400, 'invalid_request', message);
}

export function createAbortedRequestError(): HttpError {
  return new HttpError(408, 'request_aborted', 'The request was cancelled.');
}

/** Returns the handler that turns every error into `{ error: { code, message } }`. */
export function createErrorHandler(logger: Logger): ErrorHandler<AppEnv> {
  return (error, context) => {
    // A phone that loses its signal during an upload is no server fault.
    const { destroyed, complete, errored } = context.env.incoming;
    const isAbortedUpload = error === errored || (destroyed && !complete);
    const { status, code, message, cause } = isAbortedUpload
      ? createAbortedRequestError()
      : toHttpError(error);
    if (status >= 500) logger.error({ code, err: cause }, 'Request failed');
    return context.json({ error: { code, message } }, status);
  };
}

function toHttpError(error: Error): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof HTTPException && error.status < 500) {
    return new HttpError(error.status, 'invalid_request', error.message);
  }
  if (isDatabaseUnavailable(error)) {
    const message = 'Sidehill is temporarily unavailable. Try again in a minute.';
    return new HttpError(503, 'database_unavailable', message, { cause: error });
  }
  const message = 'Something went wrong on our side. Try again.';
  return new HttpError(500, 'internal_error', message, { cause: error });
}
