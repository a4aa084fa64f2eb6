import retry from 'p-retry';
import { addErrorContext } from '../errorContext';
import type { GribMessage } from './grib/decodeMessages';
import { type MessageRange, parseIndexFile } from './grib/indexFile';
import { parseMessageHeader } from './grib/messageHeader';

/** An object store that forbids listing answers 403 for a missing file. */
const MISSING_FILE_STATUSES = [403, 404];

export interface DownloadPolicy {
  timeoutMs: number;
  retryCount: number;
  /** The delay doubles with each retry. */
  firstRetryDelayMs: number;
}

export const DEFAULT_DOWNLOAD_POLICY: DownloadPolicy = {
  timeoutMs: 60_000,
  retryCount: 4,
  firstRetryDelayMs: 1000,
};

/** Returns the needed ranges of the GRIB2 file at `fileUrl`, or none if it is not published. */
export function downloadIndex(fileUrl: string, policy: DownloadPolicy): Promise<MessageRange[]> {
  return downloadWithRetries(`${fileUrl}.idx`, {}, policy, async (response) => {
    const text = await response.text();
    if (MISSING_FILE_STATUSES.includes(response.status)) return [];
    if (!response.ok) throw new Error(`status ${response.status}`);
    return parseIndexFile(text);
  });
}

export function downloadMessage(
  fileUrl: string,
  { parameter, firstByte, lastByte }: MessageRange,
  policy: DownloadPolicy,
): Promise<GribMessage> {
  const range = `bytes=${firstByte}-${lastByte ?? ''}`;
  return downloadWithRetries(fileUrl, { Range: range }, policy, async (response) => {
    if (response.status !== 206) {
      // The body of a 200 response is the whole file, about 500 MB for GFS.
      await response.body?.cancel();
      throw new Error(`status ${response.status} for ${range}, expected 206`);
    }
    const bytes = Buffer.from(await response.arrayBuffer());
    const header = parseMessageHeader(bytes);
    if (header?.parameter.variable !== parameter.variable) {
      throw new Error(`${range} does not hold ${parameter.indexName}`);
    }
    return { header, bytes };
  });
}

async function downloadWithRetries<Result>(
  url: string,
  headers: Record<string, string>,
  { timeoutMs, retryCount, firstRetryDelayMs }: DownloadPolicy,
  readResponse: (response: Response) => Promise<Result>,
): Promise<Result> {
  try {
    return await retry(
      () => fetch(url, { headers, signal: AbortSignal.timeout(timeoutMs) }).then(readResponse),
      { retries: retryCount, minTimeout: firstRetryDelayMs },
    );
  } catch (error) {
    throw addErrorContext(`GET ${url}`, unwrapFetchError(error));
  }
}

/** The message of `fetch` is "fetch failed" for every DNS, connection and certificate error. */
function unwrapFetchError(error: unknown): unknown {
  if (!(error instanceof TypeError && error.cause)) return error;
  // A host with several addresses has an error for each.
  return error.cause instanceof AggregateError ? error.cause.errors[0] : error.cause;
}
