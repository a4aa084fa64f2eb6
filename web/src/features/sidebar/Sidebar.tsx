import { Download, Upload, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useAccount } from '../../services/context';
import { usePreferences } from '../../services/hooks';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Logo } from '../../ui/Logo';
import { RecordBrowser } from './RecordBrowser';
import { SidebarFooter } from './SidebarFooter';
import { useRevealMap } from './useRevealMap';

export function Sidebar(): ReactNode {
  const { workspace } = useAccount();
  const { isSidebarOpen } = usePreferences();
  const revealMap = useRevealMap();

  return (
    <aside
      hidden={!isSidebarOpen}
      className="peer flex shrink-0 flex-col border-strong-border bg-card max-md:absolute max-md:inset-0 md:w-84 md:border-r"
    >
      <div className="flex h-16 shrink-0 items-center pr-2 pl-3.5">
        <h1 className="mr-auto">
          <Logo />
        </h1>
        <Button
          variant="quiet"
          icon={Upload}
          className="max-sm:*:hidden"
          onClick={() => workspace.openDialog({ kind: 'import' })}
        >
          Import
        </Button>
        <Button
          variant="quiet"
          icon={Download}
          className="max-sm:*:hidden"
          onClick={() => workspace.openDialog({ kind: 'export' })}
        >
          Export
        </Button>
        <IconButton icon={X} label="Back to the map" className="md:hidden" onClick={revealMap} />
      </div>
      <RecordBrowser />
      <SidebarFooter />
    </aside>
  );
}
