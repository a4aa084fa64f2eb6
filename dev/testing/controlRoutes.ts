import { Hono } from 'hono';
import type { TestControls } from './testControls';

/** Returns `POST /test-controls/{name}`, which calls that control with the body's arguments. */
export function createControlRoutes(controls: TestControls): Hono {
  const router = new Hono();
  router.onError((error, context) => context.text(error.message, 500));
  for (const name of Object.keys(controls) as (keyof TestControls)[]) {
    router.post(`/test-controls/${name}`, async (context) => {
      const result: unknown = await Reflect.apply(
        controls[name],
        controls,
        await context.req.json<unknown[]>(),
      );
      return context.json({ result });
    });
  }
  return router;
}
