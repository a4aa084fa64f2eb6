import type { ReactNode } from 'react';
import type { SavedRecord } from '../../storage/recordCache';
import { FavoriteEditor } from '../favorites/FavoriteEditor';
import { MarkerEditor } from '../markers/MarkerEditor';
import { ShapeEditor } from '../shapes/ShapeEditor';
import { TrackEditor } from '../tracks/TrackEditor';

export function RecordEditor({ savedRecord }: { savedRecord: SavedRecord }): ReactNode {
  switch (savedRecord.type) {
    case 'marker':
      return <MarkerEditor marker={savedRecord.record} />;
    case 'shape':
      return <ShapeEditor shape={savedRecord.record} />;
    case 'track':
      return <TrackEditor track={savedRecord.record} />;
    case 'favorite':
      return <FavoriteEditor favorite={savedRecord.record} />;
  }
}
