import type { Position } from '@sidehill/core/geodesy';
import { useAccount } from '../../services/context';
import { useRequirePro } from '../../services/hooks';
import type { MapTool } from './mapTool';

export function useOpenTool(): (tool: MapTool, startPosition?: Position) => void {
  const { workspace } = useAccount();
  const requirePro = useRequirePro();

  return ({ id, proFeature }, startPosition) => {
    const openTool = (): boolean =>
      workspace.requestPanel({ kind: 'tool', toolId: id, startPosition });
    if (proFeature) requirePro(proFeature, openTool);
    else openTool();
  };
}
