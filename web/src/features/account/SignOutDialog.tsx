import { getErrorMessage } from '@sidehill/core/api';
import { countUnsyncedChanges, formatChangeCount } from '@sidehill/core/sync';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAccount } from '../../services/context';
import { useSyncStatus } from '../../services/hooks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';

export function SignOutDialog(): ReactNode {
  const { signOut, workspace } = useAccount();
  const unsyncedCount = countUnsyncedChanges(useSyncStatus());
  const request = useMutation({ mutationFn: signOut });

  return (
    <Dialog
      title="Sign out?"
      description={
        unsyncedCount > 0
          ? 'Your items stay in this browser, and sync when you sign in here again.'
          : 'Your items stay in your account, and are removed from this browser.'
      }
      onClose={workspace.closeDialog}
      actions={
        <>
          <Button onClick={workspace.closeDialog}>Cancel</Button>
          <Button variant="filled" isBusy={request.isPending} onClick={() => request.mutate()}>
            Sign out
          </Button>
        </>
      }
    >
      {unsyncedCount > 0 && (
        <Notice tone="warning">
          {formatChangeCount(unsyncedCount)} made here can't reach your phone until then.
        </Notice>
      )}
      {request.error && <Notice tone="error">{getErrorMessage(request.error)}</Notice>}
    </Dialog>
  );
}
