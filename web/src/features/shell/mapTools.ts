import { favoriteTool } from '../favorites/favoriteTool';
import { huntWindTool } from '../huntWind/huntWindTool';
import { markerTool } from '../markers/markerTool';
import { measureTool } from '../shapes/measureTool';
import { viewshedTool } from '../terrain/viewshedTool';
import type { MapTool } from './mapTool';

/** In toolbar order. */
export const MAP_TOOLS: MapTool[] = [
  markerTool,
  measureTool,
  favoriteTool,
  huntWindTool,
  viewshedTool,
];
