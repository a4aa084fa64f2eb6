import { Binoculars } from 'lucide-react';
import type { MapTool } from '../shell/mapTool';
import { ViewshedPanel } from './ViewshedPanel';

export const viewshedTool: MapTool = {
  id: 'viewshed',
  label: 'Viewshed',
  icon: Binoculars,
  shortcut: 'v',
  proFeature: 'viewshed',
  pointActionLabel: 'See the view from here',
  Component: ViewshedPanel,
};
