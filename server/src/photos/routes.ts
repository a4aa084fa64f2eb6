import { createRoute } from '@hono/zod-openapi';
import { idSchema } from '@sidehill/core/fields';
import { isJpeg, MAX_PHOTO_BYTES } from '@sidehill/core/sync';
import { z } from 'zod';
import { requireSession } from '../auth/middleware';
import type { AppDependencies } from '../dependencies';
import { limitBody } from '../http/bodyLimit';
import { HttpError } from '../http/errors';
import { ERROR_RESPONSE } from '../http/openApi';
import { createRouter, type Router } from '../http/router';
import { readPhoto, storePhoto } from './photoTable';

const JPEG_CONTENT = { 'image/jpeg': { schema: { type: 'string', format: 'binary' } } } as const;
const paramsSchema = z.object({ id: idSchema });

const putPhotoRoute = createRoute({
  method: 'put',
  path: '/photos/{id}',
  summary: "Upload a marker's photo",
  middleware: limitBody(MAX_PHOTO_BYTES),
  request: { params: paramsSchema, body: { required: true, content: JPEG_CONTENT } },
  responses: {
    204: { description: 'A photo with this id is stored. The first upload is never replaced' },
    default: ERROR_RESPONSE,
  },
});

const getPhotoRoute = createRoute({
  method: 'get',
  path: '/photos/{id}',
  summary: "Download a marker's photo",
  request: { params: paramsSchema },
  responses: { 200: { description: 'The photo', content: JPEG_CONTENT }, default: ERROR_RESPONSE },
});

export function createPhotoRoutes(dependencies: AppDependencies): Router {
  const { database } = dependencies;
  const router = createRouter();
  router.use('/photos/*', requireSession(dependencies));

  router.openapi(putPhotoRoute, async (context) => {
    const jpeg = Buffer.from(await context.req.arrayBuffer());
    if (!isJpeg(jpeg)) throw new HttpError(415, 'not_jpeg', 'A photo must be a JPEG image.');
    await storePhoto(database, context.var.user.id, context.req.valid('param').id, jpeg);
    return context.body(null, 204);
  });

  router.openapi(getPhotoRoute, async (context) => {
    const jpeg = await readPhoto(database, context.var.user.id, context.req.valid('param').id);
    if (!jpeg) throw new HttpError(404, 'not_found', "This photo hasn't synced yet.");
    return context.body(jpeg, 200, { 'Content-Type': 'image/jpeg' });
  });

  return router;
}
