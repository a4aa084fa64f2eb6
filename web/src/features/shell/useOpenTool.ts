import type { Position } from '@sidehill/core/geodesy';
import { useAccount } from '../../services/context';
import { useRequirePro } from '../../services/hooks';
import { useRevealMap } from '../sidebar/useRevealMap';
import type { MapTool } from './mapTool';

export function useOpenTool(): (tool: MapTool, startPosition?: Position) => void {
  const { workspace } = useAccount();
  const requirePro = useRequirePro();
  const revealMap = useRevealMap();

  return ({ id, proFeature }, startPosition) => {
    function openTool(): void {
      revealMap();
      workspace.requestPanel({ kind: 'tool', toolId: id, startPosition });
    }
    if (proFeature) requirePro(proFeature, openTool);
    else openTool();
  };
}
