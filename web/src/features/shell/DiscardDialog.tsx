import type { ReactNode } from 'react';
import { useAccount } from '../../services/context';
import type { PanelState } from '../../services/workspace';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';

export function DiscardDialog({ nextPanel }: { nextPanel: PanelState | null }): ReactNode {
  const { workspace } = useAccount();

  function discardChanges(): void {
    workspace.replacePanel(nextPanel);
    workspace.closeDialog();
  }

  return (
    <Dialog
      title="Discard your changes?"
      description="What you entered hasn't been saved."
      onClose={workspace.closeDialog}
      actions={
        <>
          <Button variant="danger" onClick={discardChanges}>
            Discard
          </Button>
          <Button variant="filled" autoFocus onClick={workspace.closeDialog}>
            Keep editing
          </Button>
        </>
      }
    />
  );
}
