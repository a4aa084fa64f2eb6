import { MAX_SHAPE_VERTEX_COUNT } from '@sidehill/core/records';
import { type Change, changeSchema, MAX_CLOCK_LEAD_MS, type PushResult } from '@sidehill/core/sync';
import { z } from 'zod';
import { formatIssues } from '../http/router';

type Rejection = Extract<PushResult, { status: 'rejected' }>;

const compiledChangeSchema = z.compile(changeSchema);

const listSchema = z.array(z.unknown()).catch([]);

/** Counts the vertices without validating each of them, as `changeSchema` would. */
const oversizedShapeSchema = z.object({
  type: z.literal('shape'),
  record: z
    .object({ coords: listSchema, holes: listSchema })
    .refine(
      ({ coords, holes }) =>
        coords.length + Math.max(holes.length, holes.flat().length) > MAX_SHAPE_VERTEX_COUNT,
    ),
});

export function validateChange(candidate: unknown, nowMs: number): Change | Rejection {
  if (z.validate(oversizedShapeSchema, candidate)) {
    return createRejection('invalid_record', 'A shape can have at most 100,000 points');
  }
  const { data: change, error } = compiledChangeSchema.safeParse(candidate);
  if (error) return createRejection('invalid_record', formatIssues(error));
  if (Date.parse(change.record.updatedAt) > nowMs + MAX_CLOCK_LEAD_MS) {
    return createRejection('future_timestamp', "This device's clock is more than 5 minutes ahead.");
  }
  return change;
}

function createRejection(code: Rejection['code'], reason: string): Rejection {
  return { status: 'rejected', code, reason };
}
