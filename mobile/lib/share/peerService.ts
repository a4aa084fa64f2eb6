import { startInterval } from '@sidehill/core/clock';
import { type Peer, peerListSchema } from '@sidehill/core/share';
import { millisecondsInMinute } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { NavigationService } from '@/lib/navigation/navigationService';
import type { ProfileService } from '@/lib/profile/profileService';
import type { AccountContext } from '@/lib/services/context';
import type { ReadonlyStore, Unsubscribe } from '@/lib/services/store';
import { readJsonItem, writeJsonItem } from '@/lib/storage/keyValueStorage';
import { maintainPeerSocket } from './peerSocket';
import type { ShareService } from './shareService';

const STORAGE_KEY = 'share-peers';

/** The positions that others share with the user. The last ones stay available with no signal. */
export interface PeerService {
  store: ReadonlyStore<{ peers: Peer[] }>;
}

interface PeerServiceDependencies {
  navigation: Pick<NavigationService, 'moveTarget' | 'removeTarget'>;
  profile: ProfileService;
  share: ShareService;
}

export async function loadPeerService(
  context: AccountContext,
  { navigation, profile, share }: PeerServiceDependencies,
): Promise<PeerService> {
  const { adapters, connectivity, keyValueStorage, session, addCleanup } = context;
  const storedState = await readJsonItem(keyValueStorage, STORAGE_KEY, peerListSchema);
  const store = createStore(() => storedState ?? { peers: [] });
  let socket: { token: string; closeSocket: Unsubscribe } | null = null;

  function listFollowedUserIds(): string[] {
    const invitations = profile.store.getState().isPro ? share.store.getState().invitations : [];
    return invitations.filter(({ isAccepted }) => isAccepted).map(({ ownerId }) => ownerId);
  }

  /** Applies the server's rules again, because they must also hold while there is no signal. */
  function setPeers(candidates: Peer[]): void {
    const followedUserIds = listFollowedUserIds();
    const peers = candidates.filter(
      ({ userId, expiresAt }) =>
        followedUserIds.includes(userId) && Date.parse(expiresAt) > adapters.clock.getNowMs(),
    );
    const previousPeers = store.getState().peers;
    if (shallow(peers, previousPeers)) return;

    store.setState({ peers });
    void writeJsonItem(keyValueStorage, STORAGE_KEY, { peers });
    for (const { userId } of previousPeers) {
      const peer = peers.find((candidate) => candidate.userId === userId);
      if (peer) navigation.moveTarget(userId, peer);
      else navigation.removeTarget(userId);
    }
  }

  function applyAccountState(): void {
    setPeers(store.getState().peers);
    const isNeeded =
      adapters.appActivity.isInForeground() &&
      connectivity.store.getState().isOnline &&
      listFollowedUserIds().length > 0;
    const token = isNeeded ? session.store.getState().token : null;
    if (token === socket?.token) return;
    socket?.closeSocket();
    const listeners = { onPeers: setPeers, onPlanLapsed: profile.refreshProfile };
    socket =
      token === null ? null : { token, closeSocket: maintainPeerSocket(context, token, listeners) };
  }

  addCleanup(() => Promise.allSettled([keyValueStorage.removeItem(STORAGE_KEY)]));
  addCleanup(() => socket?.closeSocket());
  addCleanup(startInterval(adapters.clock, applyAccountState, millisecondsInMinute));
  for (const source of [
    adapters.appActivity,
    connectivity.store,
    profile.store,
    session.store,
    share.store,
  ]) {
    addCleanup(source.subscribe(applyAccountState));
  }
  applyAccountState();

  return { store };
}
