import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';
import type { User } from '@sidehill/core/account';
import type { ZodError } from 'zod';
import { createInvalidRequestError, type HttpError } from './errors';

const MAX_REPORTED_ISSUE_COUNT = 3;

export interface AppEnv {
  Bindings: HttpBindings;
  /** Set by `requireSession`. */
  Variables: { user: User; token: string };
}

export type Router = OpenAPIHono<AppEnv>;

/** Returns a router that answers 400 to a request that fails its route's schemas. */
export function createRouter(): Router {
  return new OpenAPIHono<AppEnv>({
    defaultHook(result) {
      if (!result.success) throw createValidationError(result.error);
    },
  });
}

export function createValidationError(error: ZodError): HttpError {
  return createInvalidRequestError(formatIssues(error));
}

/**
 * Returns one line that names the first invalid fields and the reason for each.
 * @param parentPath Where the validated value is within the request.
 */
export function formatIssues(error: ZodError, parentPath: PropertyKey[] = []): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => {
      const fieldName = [...parentPath, ...path].join('.');
      return fieldName ? `${fieldName}: ${message}` : message;
    })
    .join('; ');
}
