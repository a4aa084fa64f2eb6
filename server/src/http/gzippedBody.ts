import { promisify } from 'node:util';
import zlib from 'node:zlib';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';

const gunzip = promisify(zlib.gunzip);

/** Answers with `gzippedBody` as it is, or decompressed if the client does not accept gzip. */
export async function sendGzippedBody(
  context: Context,
  gzippedBody: Buffer<ArrayBuffer>,
  headers: Record<string, string>,
): Promise<Response> {
  const encoding = accepts(context, {
    header: 'Accept-Encoding',
    supports: ['gzip'],
    default: 'identity',
  });
  context.header('Vary', 'Accept-Encoding');
  return encoding === 'gzip'
    ? context.body(gzippedBody, 200, { ...headers, 'Content-Encoding': 'gzip' })
    : context.body(await gunzip(gzippedBody), 200, headers);
}
