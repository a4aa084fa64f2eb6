import { type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/lib/network/useIsOnline';
import { useServices } from '@/lib/services/hooks';

/** Shown after "Continue offline", once there is a signal to sign in with. */
export function SignInNotice(): ReactNode {
  const { session } = useServices();
  const hasToken = useStore(session.store, (state) => state.token !== null);
  const isOnline = useIsOnline();
  return (
    !hasToken &&
    isOnline && <Notice tone="warning" message="Sign in to sync" onPress={session.requireSignIn} />
  );
}
