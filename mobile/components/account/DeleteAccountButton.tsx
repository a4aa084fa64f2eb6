import { deleteAccount } from '@sidehill/core/account';
import { getErrorMessage } from '@sidehill/core/api';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/confirmAction';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/lib/services/hooks';
import { useSignOutAndErase } from './useSignOutAndErase';

export function DeleteAccountButton(): ReactNode {
  const signOutAndErase = useSignOutAndErase();
  const { api } = useAccount();
  const deletion = useMutation({
    async mutationFn() {
      await deleteAccount(api);
      await signOutAndErase();
    },
  });

  function confirmDeletion(): void {
    confirmAction({
      title: 'Delete your account?',
      message: "All your markers, tracks, shapes and photos will be deleted. This can't be undone.",
      confirmLabel: 'Delete account',
      onConfirm: deletion.mutate,
    });
  }

  return (
    <>
      {deletion.error && <Notice tone="error" message={getErrorMessage(deletion.error)} />}
      <Button
        variant="destructive"
        label="Delete account"
        isLoading={deletion.isPending}
        onPress={confirmDeletion}
      />
    </>
  );
}
