import { getErrorMessage } from '@sidehill/core/api';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useAccount } from '../../services/context';
import { useUser } from '../../services/hooks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';
import { TextField } from '../../ui/TextField';

export function DeleteAccountDialog(): ReactNode {
  const { deleteAccount, workspace } = useAccount();
  const { email } = useUser();
  const [typedEmail, setTypedEmail] = useState('');
  const request = useMutation({ mutationFn: deleteAccount });

  return (
    <Dialog
      title="Delete your account?"
      description="This deletes every marker, photo, shape, track and favourite. It can't be undone."
      onClose={workspace.closeDialog}
      actions={
        <>
          <Button onClick={workspace.closeDialog}>Cancel</Button>
          <Button
            variant="danger"
            disabled={typedEmail.trim().toLowerCase() !== email}
            isBusy={request.isPending}
            onClick={() => request.mutate()}
          >
            Delete everything
          </Button>
        </>
      }
    >
      <TextField
        label={`Type ${email} to confirm`}
        autoComplete="off"
        autoFocus
        value={typedEmail}
        onChange={({ target }) => setTypedEmail(target.value)}
      />
      {request.error && <Notice tone="error">{getErrorMessage(request.error)}</Notice>}
    </Dialog>
  );
}
