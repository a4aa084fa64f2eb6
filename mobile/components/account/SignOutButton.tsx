import { getErrorMessage } from '@sidehill/core/api';
import { countUnsyncedChanges, formatChangeCount } from '@sidehill/core/sync';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/confirmAction';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/lib/services/hooks';
import { useSignOutAndErase } from './useSignOutAndErase';

/** Erases the account's data from the phone, unless some of it exists nowhere else. */
export function SignOutButton(): ReactNode {
  const signOutAndErase = useSignOutAndErase();
  const { recorder, session, sync } = useAccount();
  const signOut = useMutation({
    mutationFn: (shouldKeepData: boolean) =>
      shouldKeepData ? session.signOut() : signOutAndErase(),
  });

  function describeUnsyncedData(): string | null {
    const changeCount = countUnsyncedChanges(sync.status.getState());
    if (changeCount > 0) return `${formatChangeCount(changeCount)} not synced`;
    return recorder.store.getState().recording ? 'a track not saved' : null;
  }

  function confirmSignOut(): void {
    const unsyncedData = describeUnsyncedData();
    confirmAction({
      title: unsyncedData ? `Sign out with ${unsyncedData}?` : 'Sign out?',
      message: unsyncedData
        ? "Your data stays on this phone, but won't reach your other devices until you sign in here again."
        : 'Your markers, tracks and photos stay in your account. They and your offline maps are removed from this phone.',
      confirmLabel: 'Sign out',
      // Checked again, because a sync may find more to send while the dialog is open.
      onConfirm: () => signOut.mutate((unsyncedData ?? describeUnsyncedData()) !== null),
    });
  }

  return (
    <>
      {signOut.error && <Notice tone="error" message={getErrorMessage(signOut.error)} />}
      <Button
        variant="outlined"
        icon="log-out-outline"
        label="Sign out"
        isLoading={signOut.isPending}
        onPress={confirmSignOut}
      />
    </>
  );
}
