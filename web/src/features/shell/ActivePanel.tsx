import type { ReactNode } from 'react';
import { useIsPro, useWorkspace } from '../../services/hooks';
import { RecordEditor } from '../records/RecordEditor';
import { BrowseMode } from './BrowseMode';
import { MAP_TOOLS } from './mapTools';

export function ActivePanel(): ReactNode {
  const panel = useWorkspace((state) => state.panel);
  const isPro = useIsPro();

  if (panel?.kind === 'editor') {
    return <RecordEditor key={panel.savedRecord.key} savedRecord={panel.savedRecord} />;
  }
  if (panel?.kind === 'tool') {
    const tool = MAP_TOOLS.find(({ id }) => id === panel.toolId);
    // A plan can expire while its tool is open.
    if (tool && (isPro || !tool.proFeature)) {
      return <tool.Component key={tool.id} startPosition={panel.startPosition} />;
    }
  }
  return <BrowseMode />;
}
