import { PanelLeftClose, PanelLeftOpen } from 'lucide-react';
import type { ReactNode } from 'react';
import { useAppServices } from '../../services/context';
import { usePreferences } from '../../services/hooks';
import { IconButton } from '../../ui/IconButton';

export function SidebarToggle(): ReactNode {
  const { preferences } = useAppServices();
  const { isSidebarOpen } = usePreferences();

  return (
    <IconButton
      icon={isSidebarOpen ? PanelLeftClose : PanelLeftOpen}
      label={isSidebarOpen ? 'Hide saved items' : 'Show saved items'}
      onClick={() => preferences.setState({ isSidebarOpen: !isSidebarOpen })}
    />
  );
}
