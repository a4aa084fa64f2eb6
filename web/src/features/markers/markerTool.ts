import { MapPinPlus } from 'lucide-react';
import type { MapTool } from '../shell/mapTool';
import { MarkerEditor } from './MarkerEditor';

export const markerTool: MapTool = {
  id: 'marker',
  label: 'Marker',
  icon: MapPinPlus,
  shortcut: 'm',
  pointActionLabel: 'Add marker',
  Component: MarkerEditor,
};
