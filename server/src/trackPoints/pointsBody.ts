/**
 * Reads the body of `PUT /tracks/{id}/points` in chunks. Parsing the largest body in one call would
 * block every other request for seconds, and put hundreds of megabytes on the heap.
 */
import { setImmediate } from 'node:timers/promises';
import { MAX_TRACK_POINT_COUNT, type TrackPoint, trackPointSchema } from '@sidehill/core/records';
import { JSONParser, type ParsedElementInfo } from '@streamparser/json';
import { z } from 'zod';
import { createInvalidRequestError } from '../http/errors';
import { formatIssues } from '../http/router';

const CHUNK_BYTE_COUNT = 100_000;
/** The parser reports only elements, so it cannot tell an empty array from a missing one. */
const EMPTY_TRACK_PATTERN = /"points"\s*:\s*\[\s*\]/;

const compiledPointSchema = z.compile(trackPointSchema);

/**
 * Yields the points of each chunk of `body`, and lets other requests run between chunks.
 * @throws HttpError at the first point that is invalid or past the limit.
 */
export async function* parsePointsBody(body: Buffer): AsyncGenerator<TrackPoint[]> {
  const parser = new JSONParser({ paths: ['$.points.*'], keepStack: false });
  let pointCount = 0;
  for (let offset = 0; offset < body.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = body.subarray(offset, offset + CHUNK_BYTE_COUNT);
    const points = readElements(parser, chunk).map((element, index) =>
      parsePoint(element, pointCount + index),
    );
    if (points.length === 0 && chunk.length === CHUNK_BYTE_COUNT) {
      throw createInvalidRequestError('A point or another field can take at most 100 kB');
    }
    pointCount += points.length;
    yield points;
    await setImmediate();
  }
  const hasPointsArray = pointCount > 0 || EMPTY_TRACK_PATTERN.test(body.toString());
  if (!parser.isEnded || !hasPointsArray) throw createMalformedBodyError();
}

/** Returns the elements of `points` that end in `chunk`. */
function readElements(parser: JSONParser, chunk: Buffer): ParsedElementInfo[] {
  const elements: ParsedElementInfo[] = [];
  parser.onValue = (element) => elements.push(element);
  try {
    parser.write(chunk);
  } catch {
    throw createMalformedBodyError();
  }
  return elements;
}

function parsePoint({ key, value }: ParsedElementInfo, index: number): TrackPoint {
  if (key !== index) throw createMalformedBodyError();
  if (index >= MAX_TRACK_POINT_COUNT) {
    throw createInvalidRequestError('A track can have at most 500,000 points');
  }
  const { data: point, error } = compiledPointSchema.safeParse(value);
  if (error) throw createInvalidRequestError(formatIssues(error, ['points', index]));
  return point;
}

function createMalformedBodyError(): Error {
  return createInvalidRequestError('Expected a JSON object with one "points" array');
}
