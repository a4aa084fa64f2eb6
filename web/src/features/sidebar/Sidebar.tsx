import { Download, Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { useAccount } from '../../services/context';
import { usePreferences } from '../../services/hooks';
import { Button } from '../../ui/Button';
import { Logo } from '../../ui/Logo';
import { RecordBrowser } from './RecordBrowser';
import { SidebarFooter } from './SidebarFooter';

export function Sidebar(): ReactNode {
  const { workspace } = useAccount();
  const { isSidebarOpen } = usePreferences();

  return (
    <aside
      hidden={!isSidebarOpen}
      className="flex w-84 shrink-0 flex-col border-r border-strong-border bg-card"
    >
      <div className="flex h-16 shrink-0 items-center pr-2 pl-3.5">
        <h1 className="mr-auto">
          <Logo />
        </h1>
        <Button
          variant="quiet"
          icon={Upload}
          onClick={() => workspace.openDialog({ kind: 'import' })}
        >
          Import
        </Button>
        <Button
          variant="quiet"
          icon={Download}
          onClick={() => workspace.openDialog({ kind: 'export' })}
        >
          Export
        </Button>
      </div>
      <RecordBrowser />
      <SidebarFooter />
    </aside>
  );
}
