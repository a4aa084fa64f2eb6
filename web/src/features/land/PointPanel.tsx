import type { Position } from '@sidehill/core/geodesy';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Coordinates } from '../map/Coordinates';
import { PositionDot } from '../map/PositionDot';
import { MAP_TOOLS } from '../shell/mapTools';
import { Panel } from '../shell/Panel';
import { useOpenTool } from '../shell/useOpenTool';
import { TerrainFigures } from '../terrain/TerrainFigures';
import { LandFacts } from './LandFacts';

interface PointPanelProps {
  position: Position;
  /** The name of the search result at `position`. */
  name?: string;
}

export function PointPanel({ position, name = 'This spot' }: PointPanelProps): ReactNode {
  const openTool = useOpenTool();
  const tools = MAP_TOOLS.filter((tool) => tool.pointActionLabel);

  return (
    <Panel
      title={name}
      actions={
        <div className="flex flex-1 flex-wrap gap-2">
          {tools.map((tool, index) => (
            <Button
              key={tool.id}
              variant={index === 0 ? 'filled' : 'outlined'}
              icon={tool.icon}
              className="flex-auto"
              onClick={() => openTool(tool, position)}
            >
              {tool.pointActionLabel}
            </Button>
          ))}
        </div>
      }
    >
      <PositionDot position={position} />
      <Coordinates position={position} />
      <TerrainFigures position={position} />
      <LandFacts position={position} />
    </Panel>
  );
}
