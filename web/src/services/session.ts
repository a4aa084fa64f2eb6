import type { Session, User } from '@sidehill/core/account';
import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';

const SESSION_STORAGE_KEY = 'sidehill.session';

interface SessionState {
  session: Session | null;
  /** The address of the session that the server ended, until the next sign-in. */
  expiredEmail: string | null;
}

export interface SessionService {
  store: StoreApi<SessionState>;
  startSession(session: Session): void;
  endSession(): void;
  /** Ends the session after a 401. Has no effect unless `token` is the current one. */
  expireSession(token: string): void;
  /** Has no effect unless `userId` is signed in, so a late response changes no other account. */
  updateUser(userId: string, changes: Partial<User>): void;
}

/** Returns the session, which localStorage keeps across reloads and shares between tabs. */
export function createSessionService(): SessionService {
  const store = createStore(
    persist<SessionState>(() => ({ session: null, expiredEmail: null }), {
      name: SESSION_STORAGE_KEY,
    }),
  );
  window.addEventListener('storage', ({ key }) => {
    if (key === SESSION_STORAGE_KEY) void store.persist.rehydrate();
  });

  return {
    store,
    startSession(session) {
      store.setState({ session, expiredEmail: null });
    },
    endSession() {
      store.setState({ session: null, expiredEmail: null });
    },
    expireSession(token) {
      const { session } = store.getState();
      if (session?.token !== token) return;
      store.setState({ session: null, expiredEmail: session.user.email });
    },
    updateUser(userId, changes) {
      const { session } = store.getState();
      if (session?.user.id !== userId) return;
      store.setState({ session: { ...session, user: { ...session.user, ...changes } } });
    },
  };
}
