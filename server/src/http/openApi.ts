/** Building blocks for `createRoute`, which both validates a route and documents it. */
import { errorResponseSchema } from '@sidehill/core/api';
import type { ZodType } from 'zod';

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

export function describeJsonBody<Schema extends ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  // Without `required`, a request with no Content-Type skips validation.
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse<Schema extends ZodType>(
  description: string,
  schema: Schema,
): JsonContent<Schema> & { description: string } {
  return { description, content: { 'application/json': { schema } } };
}

/** The `default` response of every route. */
export const ERROR_RESPONSE = describeJsonResponse('An error', errorResponseSchema);
