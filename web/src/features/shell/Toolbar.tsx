import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { useAccount } from '../../services/context';
import { useIsPro, useWorkspace } from '../../services/hooks';
import { MapButton } from '../../ui/MapButton';
import type { MapTool } from './mapTool';
import { MAP_TOOLS } from './mapTools';
import { useOpenTool } from './useOpenTool';
import { useShortcut } from './useShortcut';

/** Centred on the map, unless that would put it below an open panel. */
export function Toolbar(): ReactNode {
  return (
    <div className="pointer-events-none absolute inset-x-3 bottom-9 grid grid-cols-[1fr_auto_1fr] @max-2xl:peer-has-[section]/panel:invisible @4xl:grid-cols-[minmax(348px,1fr)_auto_1fr]">
      <div
        role="group"
        aria-label="Map tools"
        className="control-plate pointer-events-auto col-start-2 flex @md:gap-0.5"
      >
        {MAP_TOOLS.map((tool) => (
          <ToolButton key={tool.id} tool={tool} />
        ))}
      </div>
    </div>
  );
}

function ToolButton({ tool }: { tool: MapTool }): ReactNode {
  const { workspace } = useAccount();
  const openTool = useOpenTool();
  const isPro = useIsPro();
  const isOpen = useWorkspace(({ panel }) => panel?.kind === 'tool' && panel.toolId === tool.id);

  function toggleTool(): void {
    if (isOpen) workspace.requestPanel(null);
    else openTool(tool);
  }
  useShortcut(tool.shortcut, toggleTool);

  return (
    <MapButton
      label={tool.label}
      shortcut={tool.shortcut}
      tooltipSide="top"
      aria-pressed={isOpen}
      className="relative h-12.5 w-18 flex-col gap-0.5 text-xs @max-md:w-14 @max-md:text-[11px]"
      onClick={toggleTool}
    >
      <tool.icon className="size-5" />
      {tool.label}
      {tool.proFeature && !isPro && <Lock className="absolute top-1.5 right-2 size-2.5" />}
    </MapButton>
  );
}
