import { Star } from 'lucide-react';
import type { MapTool } from '../shell/mapTool';
import { FavoriteEditor } from './FavoriteEditor';

export const favoriteTool: MapTool = {
  id: 'favorite',
  label: 'Favourite',
  icon: Star,
  shortcut: 'f',
  Component: FavoriteEditor,
};
