import { planStatusSchema } from '@sidehill/core/account';
import { setPlan } from '@sidehill/server/account/users';
import { requireSession } from '@sidehill/server/auth/middleware';
import type { AppDependencies } from '@sidehill/server/dependencies';
import { HttpError } from '@sidehill/server/http/errors';
import { createRouter, formatIssues, type Router } from '@sidehill/server/http/router';

/** Returns `PUT /dev/plan`, with which the billing fake sets the plan of the signed-in user. */
export function createPlanRoutes(dependencies: AppDependencies): Router {
  const router = createRouter();

  router.put('/dev/plan', requireSession(dependencies), async (context) => {
    const status = planStatusSchema.safeParse(await context.req.json());
    if (!status.success) throw new HttpError(400, 'invalid_request', formatIssues(status.error));
    return context.json(await setPlan(dependencies.database, context.var.user.email, status.data));
  });

  return router;
}
