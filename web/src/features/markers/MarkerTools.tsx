import type { Marker } from '@sidehill/core/records';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { huntWindTool } from '../huntWind/huntWindTool';
import { measureTool } from '../shapes/measureTool';
import { useOpenTool } from '../shell/useOpenTool';
import { viewshedTool } from '../terrain/viewshedTool';

/** The buttons that start a map tool at `marker`. */
export function MarkerTools({ marker: { name, lat, lon } }: { marker: Marker }): ReactNode {
  const openTool = useOpenTool();
  return (
    <div role="group" aria-label={`Tools for ${name}`} className="-m-2 flex flex-wrap *:flex-auto">
      {[measureTool, huntWindTool, viewshedTool].map((tool) => (
        <Button
          key={tool.id}
          variant="quiet"
          icon={tool.icon}
          onClick={() => openTool(tool, { lat, lon })}
        >
          {tool.label}
        </Button>
      ))}
    </div>
  );
}
