import type { ReactNode } from 'react';
import { useAccount } from '../../services/context';
import { useIsPro, useIsSignedIn, useWorkspace } from '../../services/hooks';
import { AccountDialog } from '../account/AccountDialog';
import { DeleteAccountDialog } from '../account/DeleteAccountDialog';
import { SignOutDialog } from '../account/SignOutDialog';
import { UpgradeDialog } from '../account/UpgradeDialog';
import { DeleteDialog } from '../records/DeleteDialog';
import { ExportDialog } from '../transfer/ExportDialog';
import { ImportDialog } from '../transfer/ImportDialog';
import { DiscardDialog } from './DiscardDialog';
import { ShortcutsDialog } from './ShortcutsDialog';
import { useShortcut } from './useShortcut';

export function ActiveDialog(): ReactNode {
  const { workspace } = useAccount();
  const dialog = useWorkspace((state) => state.dialog);
  const isPro = useIsPro();
  const isSignedIn = useIsSignedIn();
  useShortcut('shift+slash', () => workspace.openDialog({ kind: 'shortcuts' }));

  // A dialog renders outside the hidden workspace, and would cover the sign-in screen.
  if (!isSignedIn) return null;
  switch (dialog?.kind) {
    case undefined:
      return null;
    case 'account':
      return <AccountDialog />;
    case 'signOut':
      return <SignOutDialog />;
    case 'deleteAccount':
      return <DeleteAccountDialog />;
    case 'shortcuts':
      return <ShortcutsDialog />;
    case 'delete':
      return <DeleteDialog savedRecords={dialog.savedRecords} />;
    case 'discard':
      return <DiscardDialog nextPanel={dialog.nextPanel} />;
    case 'upgrade':
      return <UpgradeDialog feature={dialog.feature} onUpgraded={workspace.closeDialog} />;
    case 'import':
      return isPro ? (
        <ImportDialog files={dialog.files} />
      ) : (
        <UpgradeDialog feature="importExport" />
      );
    case 'export':
      return isPro ? <ExportDialog /> : <UpgradeDialog feature="importExport" />;
  }
}
