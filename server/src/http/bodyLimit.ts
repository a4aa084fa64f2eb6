import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { HttpError } from './errors';
import type { AppEnv } from './router';

const DEFAULT_MAX_BYTE_COUNT = 100_000;
const BYTES_PER_MEGABYTE = 1_000_000;

/** Answers 413 to a body over `maxByteCount`. Every route that reads a body lists this. */
export function limitBody(maxByteCount = DEFAULT_MAX_BYTE_COUNT): MiddlewareHandler<AppEnv> {
  return bodyLimit({
    maxSize: maxByteCount,
    onError() {
      const message = `That is too large. The limit is ${maxByteCount / BYTES_PER_MEGABYTE} MB.`;
      throw new HttpError(413, 'body_too_large', message);
    },
  });
}
