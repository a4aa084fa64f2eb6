import { describeSyncStatus } from '@sidehill/core/sync';
import { clsx } from 'clsx';
import { CloudOff, Keyboard, UserRound } from 'lucide-react';
import type { ReactNode } from 'react';
import { useAccount, useAppServices } from '../../services/context';
import { useSyncStatus, useUser } from '../../services/hooks';
import { IconButton } from '../../ui/IconButton';

export function SidebarFooter(): ReactNode {
  const { clock } = useAppServices();
  const { workspace } = useAccount();
  const { email } = useUser();
  const status = useSyncStatus();
  const { title, failure } = describeSyncStatus(status, clock.getNowMs());

  return (
    <div className="border-t border-border">
      {failure && (
        <p
          role="status"
          className="flex gap-2.5 bg-warning-background px-4 py-2.5 text-[13px] text-warning-text"
        >
          <CloudOff />
          {failure}
        </p>
      )}
      <div className="flex items-center gap-1 p-2">
        <button
          type="button"
          className="flex min-w-0 flex-1 items-center gap-3 rounded-sm px-2 py-1.5 text-left hover:bg-subdued"
          onClick={() => workspace.openDialog({ kind: 'account' })}
        >
          <UserRound className="size-8.5 rounded-pill bg-accent-tint p-2 text-accent-text" />
          <span className="sr-only">Account</span>
          <span className="grid">
            <span className="truncate font-semibold">{email}</span>
            <span
              className={clsx(
                'truncate text-xs',
                status.rejectedChanges.length > 0 ? 'text-error-text' : 'text-secondary-text',
              )}
            >
              {title}
            </span>
          </span>
        </button>
        <IconButton
          icon={Keyboard}
          label="Keyboard shortcuts"
          shortcut="?"
          onClick={() => workspace.openDialog({ kind: 'shortcuts' })}
        />
      </div>
    </div>
  );
}
