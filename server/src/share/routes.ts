import { startInterval } from '@sidehill/core/clock';
import { requireSession } from '../auth/middleware';
import type { AppDependencies } from '../dependencies';
import { limitBody } from '../http/bodyLimit';
import { createRouter, type Router } from '../http/router';
import { createContactRoutes } from './contactRoutes';
import { createInvitationRoutes } from './invitationRoutes';
import { createPeerRoutes } from './peerRoutes';
import { createSessionRoutes } from './sessionRoutes';
import { deleteInactiveSessions } from './shareSessions';

const CLEANUP_INTERVAL_MS = 60_000;

/** The routes that withdraw access (stop, remove, decline) need no Pro plan. */
export function createShareRoutes(dependencies: AppDependencies): Router {
  startSessionCleanup(dependencies);

  const router = createRouter();
  router.use('/share/*', requireSession(dependencies), limitBody());
  router.route('/', createContactRoutes(dependencies));
  router.route('/', createInvitationRoutes(dependencies));
  router.route('/', createSessionRoutes(dependencies));
  router.route('/', createPeerRoutes(dependencies));
  return router;
}

/** Deletes the positions of timed-out and lapsed sessions, which are already unreadable. */
function startSessionCleanup({ database, clock, logger, shutdownHooks }: AppDependencies): void {
  function runCleanup(): void {
    deleteInactiveSessions(database, clock.getNowMs()).catch((error: unknown) =>
      logger.warn({ err: error }, 'Deleting inactive share sessions failed'),
    );
  }

  shutdownHooks.addHook(startInterval(clock, runCleanup, CLEANUP_INTERVAL_MS));
}
