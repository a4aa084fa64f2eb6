import {
  countShapeVertices,
  MAX_SHAPE_VERTEX_COUNT,
  SHAPE_TOO_LARGE_MESSAGE,
  shapeSchema,
} from '@sidehill/core/records';
import { type Change, changeSchema, MAX_CLOCK_LEAD_MS, type PushResult } from '@sidehill/core/sync';
import { z } from 'zod';
import { formatIssues } from '../http/router';

type Rejection = Extract<PushResult, { status: 'rejected' }>;

const compiledChangeSchema = z.compile(changeSchema);
const compiledVerticesSchema = z.compile(
  z.object({ coords: shapeSchema.shape.coords, holes: shapeSchema.shape.holes }),
);
const anyShapeChangeSchema = z.object({ type: z.literal('shape'), record: z.object({}) });

export function validateChange(candidate: unknown, nowMs: number): Change | Rejection {
  const vertexError = findVertexError(candidate);
  if (vertexError) return createRejection('invalid_record', vertexError);
  const { data: change, error } = compiledChangeSchema.safeParse(candidate);
  if (error) return createRejection('invalid_record', formatIssues(error));
  if (Date.parse(change.record.updatedAt) > nowMs + MAX_CLOCK_LEAD_MS) {
    return createRejection('future_timestamp', "This device's clock is more than 5 minutes ahead.");
  }
  return change;
}

/** Checks a shape quickly. `changeSchema` would copy or report each of millions of vertices. */
function findVertexError(candidate: unknown): string | undefined {
  if (!z.validate(anyShapeChangeSchema, candidate)) return undefined;
  const shape: unknown = candidate.record;
  if (!z.validate(compiledVerticesSchema, shape)) {
    return 'record.coords, record.holes: Expected lists of [longitude, latitude] pairs';
  }
  return countShapeVertices(shape) > MAX_SHAPE_VERTEX_COUNT ? SHAPE_TOO_LARGE_MESSAGE : undefined;
}

function createRejection(code: Rejection['code'], reason: string): Rejection {
  return { status: 'rejected', code, reason };
}
