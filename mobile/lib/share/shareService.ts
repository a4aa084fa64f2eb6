import { startShareSession } from '@sidehill/core/share';
import type { ProfileService } from '@/lib/profile/profileService';
import type { AccountContext } from '@/lib/services/context';
import type { ReadonlyStore, Unsubscribe } from '@/lib/services/store';
import { createCommandQueue } from './commandQueue';
import { type ContactActions, createContactActions } from './contactActions';
import { startPositionPublisher } from './positionPublisher';
import { type EndReason, loadShareStore, type ShareState } from './shareStore';

/** The user's side of live sharing: who may see them, and whether anyone does. */
export interface ShareService extends ContactActions {
  store: ReadonlyStore<ShareState>;
  /** Starts a session for the chosen viewers. It needs a signal. */
  startSharing(): Promise<void>;
  stopSharing(): void;
  setViewerChosen(contactId: string, isChosen: boolean): void;
  clearEndReason(): void;
}

export async function loadShareService(
  context: AccountContext,
  profile: ProfileService,
): Promise<ShareService> {
  const { adapters, api, backgroundLocation, connectivity, addCleanup } = context;
  const store = await loadShareStore(context);
  const queue = createCommandQueue(context, store);
  const contactActions = createContactActions(api, store, queue);
  let stopPublisher: Unsubscribe | null = null;

  function restartPublisher(): void {
    const { session } = store.getState();
    stopPublisher?.();
    stopPublisher = session && startPositionPublisher(context, queue, session, endSession);
  }

  function endSession(endReason: EndReason | null): void {
    const { session } = store.getState();
    if (!session) return;
    queue.enqueueCommand(
      { type: 'stopSession', sessionId: session.id },
      { session: null, endReason },
    );
    if (endReason === 'planLapsed') profile.refreshProfile();
  }

  function setViewerIds(viewerIds: string[]): void {
    const { session } = store.getState();
    if (!session) return store.setState({ viewerIds });
    const revision = session.revision + 1;
    queue.enqueueCommand(
      { type: 'updateViewers', sessionId: session.id, update: { viewerIds, revision } },
      { viewerIds, session: { ...session, revision } },
    );
  }

  async function startSharing(): Promise<void> {
    await backgroundLocation.requestPermission();
    await queue.flushCommands();
    const { viewerIds } = store.getState();
    const { id } = await startShareSession(api, viewerIds);
    store.setState({
      session: { id, revision: 0, startedAtMs: adapters.clock.getNowMs() },
      endReason: null,
    });
    // The user may have changed the viewers while the request was in flight.
    if (store.getState().viewerIds !== viewerIds) setViewerIds(store.getState().viewerIds);
  }

  function applyAccountState(): void {
    const { isSignInRequired, token } = context.session.store.getState();
    const { isPro } = profile.store.getState();
    if (!isPro) endSession('planLapsed');
    if (isSignInRequired) endSession('endedByServer');
    // A failure leaves the stored lists in use.
    if (token)
      void Promise.allSettled([isPro ? contactActions.refreshLists() : queue.flushCommands()]);
  }

  addCleanup(
    store.subscribe(
      (state, previous) => state.session?.id !== previous.session?.id && restartPublisher(),
    ),
  );
  addCleanup(
    profile.store.subscribe(
      (state, previous) => state.isPro !== previous.isPro && applyAccountState(),
    ),
  );
  addCleanup(
    context.session.store.subscribe(
      (state, previous) => state.token !== previous.token && applyAccountState(),
    ),
  );
  addCleanup(connectivity.subscribeToResume(applyAccountState));
  addCleanup(() => endSession(null));
  applyAccountState();
  restartPublisher();

  return {
    ...contactActions,
    store,
    startSharing,
    stopSharing: () => endSession(null),
    setViewerChosen(contactId, isChosen) {
      const otherIds = store.getState().viewerIds.filter((id) => id !== contactId);
      setViewerIds(isChosen ? [...otherIds, contactId] : otherIds);
    },
    clearEndReason: () => store.setState({ endReason: null }),
  };
}
