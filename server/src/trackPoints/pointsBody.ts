import { MAX_TRACK_POINT_COUNT, type TrackPoint, trackPointSchema } from '@sidehill/core/records';
import type { MiddlewareHandler } from 'hono';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import type { AppEnv } from '../http/router';

const POINT_LIMIT_MESSAGE = 'A track can have at most 500,000 points';
/** Allows for a few unknown fields in each point. */
const MAX_JSON_VALUE_COUNT = 12 * MAX_TRACK_POINT_COUNT;

const compiledPointSchema = z.compile(trackPointSchema);

export const pointsBodySchema = z.object({
  points: z
    .array(z.unknown().describe('A point, as in `GET /tracks/{id}/points`'))
    .max(MAX_TRACK_POINT_COUNT, POINT_LIMIT_MESSAGE)
    .transform(parsePoints),
});

/** Stops at the first invalid point. An array schema would build an issue for every one. */
function parsePoints(candidates: unknown[], context: z.RefinementCtx): TrackPoint[] {
  const points: TrackPoint[] = [];
  for (const [index, candidate] of candidates.entries()) {
    const { data: point, error } = compiledPointSchema.safeParse(candidate);
    if (error) {
      for (const { path, message } of error.issues) {
        context.addIssue({ code: 'custom', path: [index, ...path], message });
      }
      return z.NEVER;
    }
    points.push(point);
  }
  return points;
}

/** Refuses a body of too many values before it is parsed, which could exhaust the heap. */
export function limitJsonValues(): MiddlewareHandler<AppEnv> {
  return async (context, next) => {
    const json = await context.req.text();
    const delimiterPattern = /[[{,]/g;
    for (let valueCount = 1; delimiterPattern.test(json); valueCount++) {
      if (valueCount > MAX_JSON_VALUE_COUNT) {
        throw new HttpError(400, 'invalid_request', POINT_LIMIT_MESSAGE);
      }
    }
    await next();
  };
}
