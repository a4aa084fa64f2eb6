import { LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { useAccount } from '../../services/context';
import { useUser } from '../../services/hooks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { PlanSection } from './PlanSection';
import { SettingsSection } from './SettingsSection';
import { SyncSection } from './SyncSection';

export function AccountDialog(): ReactNode {
  const { workspace } = useAccount();
  const { email } = useUser();

  return (
    <Dialog
      title="Account"
      description={email}
      onClose={workspace.closeDialog}
      actions={
        <div className="flex flex-1 justify-between border-t border-border pt-4">
          <Button variant="danger" onClick={() => workspace.openDialog({ kind: 'deleteAccount' })}>
            Delete account
          </Button>
          <Button icon={LogOut} onClick={() => workspace.openDialog({ kind: 'signOut' })}>
            Sign out
          </Button>
        </div>
      }
    >
      <PlanSection />
      <SyncSection />
      <SettingsSection />
    </Dialog>
  );
}
