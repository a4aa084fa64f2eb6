import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { navigateToMap } from '@/lib/map/hooks';
import { useServices } from '@/lib/services/hooks';

/**
 * Opens Sign-in after a 401, and the Map when Sign-in has closed. The account's screens stay
 * mounted below it, so an editor with unsaved input asks before it closes.
 */
export function SignInRedirect(): null {
  const isSignInRequired = useStore(useServices().session.store, (state) => state.isSignInRequired);
  const isSignInOpen = usePathname() === '/sign-in';
  const wasSignInRequiredRef = useRef(false);
  useEffect(() => {
    if (isSignInOpen) return;
    if (isSignInRequired) router.navigate('/sign-in');
    else if (wasSignInRequiredRef.current) navigateToMap();
    wasSignInRequiredRef.current = isSignInRequired;
  }, [isSignInOpen, isSignInRequired]);
  return null;
}
