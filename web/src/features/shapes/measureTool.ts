import { Ruler } from 'lucide-react';
import type { MapTool } from '../shell/mapTool';
import { ShapeEditor } from './ShapeEditor';

export const measureTool: MapTool = {
  id: 'measure',
  label: 'Measure',
  icon: Ruler,
  shortcut: 'd',
  pointActionLabel: 'Measure',
  Component: ShapeEditor,
};
