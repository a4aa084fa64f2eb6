import type { ProFeature } from '@sidehill/core/account';
import type { Position } from '@sidehill/core/geodesy';
import type { LucideIcon } from 'lucide-react';
import type { ComponentType } from 'react';

export interface MapToolProps {
  /** The point whose panel opened the tool. Absent when the toolbar opened it. */
  startPosition?: Position;
}

/** A mode of the map. List it in `MAP_TOOLS` to give it a toolbar button and a shortcut. */
export interface MapTool {
  id: string;
  label: string;
  icon: LucideIcon;
  /** One lower-case letter. */
  shortcut: string;
  /** Without an active Pro plan, the upgrade dialog for this feature opens instead. */
  proFeature?: ProFeature;
  /** Adds a button with this label to the panel of a clicked point. */
  pointActionLabel?: string;
  /**
   * Mounted inside the map while the tool is open. It renders a `Panel` and any `Source`, `Layer`
   * or `DragHandle`, and receives all map clicks through `useMapClick`.
   */
  Component: ComponentType<MapToolProps>;
}
