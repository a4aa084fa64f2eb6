import { Wind } from 'lucide-react';
import type { MapTool } from '../shell/mapTool';
import { HuntWind } from './HuntWind';

export const huntWindTool: MapTool = {
  id: 'huntWind',
  label: 'HuntWind',
  icon: Wind,
  shortcut: 'w',
  proFeature: 'huntWind',
  Component: HuntWind,
};
