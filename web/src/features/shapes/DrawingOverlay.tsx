import { toLonLat } from '@sidehill/core/geodesy';
import {
  addHandle,
  type Drawing,
  getDrawingGeometry,
  isShapeComplete,
} from '@sidehill/core/measure';
import { buildShapeFeatures, buildTrackSources } from '@sidehill/core/recordLayers';
import { RECORD_COLOR_STYLES, type RecordColor } from '@sidehill/core/records';
import { Layer, Source } from '@vis.gl/react-maplibre';
import { type ReactNode, useMemo } from 'react';
import { useThemeName } from '../../ui/useThemeName';
import { useMapClick, useMapCursor, useMapEvent } from '../map/hooks';
import { SourceLayers } from '../map/SourceLayers';
import { CursorGuide } from './CursorGuide';
import { DrawingHandles, type UpdateDrawing } from './DrawingHandles';

interface DrawingOverlayProps {
  drawing: Drawing;
  color: RecordColor;
  updateDrawing: UpdateDrawing;
}

/** Shows `drawing` on the map, where each click adds a point to it. */
export function DrawingOverlay({ drawing, color, updateDrawing }: DrawingOverlayProps): ReactNode {
  const themeName = useThemeName();
  useMapCursor('crosshair');
  useMapClick(({ position }) => updateDrawing((current) => addHandle(current, toLonLat(position))));
  // Two quick clicks add points and must not zoom.
  useMapEvent('dblclick', (event) => event.preventDefault());

  const data = useMemo(() => {
    const geometry = getDrawingGeometry(drawing);
    // An unfinished polygon is drawn as a line.
    const type = isShapeComplete(geometry) ? geometry.type : 'line';
    const shape = { ...geometry, type, color, id: 'drawing', name: '' };
    return buildShapeFeatures(isShapeComplete(shape) ? [shape] : []);
  }, [drawing, color]);

  return (
    <>
      <Source id="drawing-area" type="geojson" data={data}>
        <Layer
          id="drawing-fill"
          type="fill"
          filter={['==', ['geometry-type'], 'Polygon']}
          paint={{ 'fill-color': RECORD_COLOR_STYLES[color].fill, 'fill-opacity': 0.22 }}
        />
      </Source>
      <SourceLayers sources={buildTrackSources(themeName, 'drawing')} data={data} />
      <CursorGuide origin={drawing.handles.at(drawing.type === 'circle' ? 0 : -1)} />
      <DrawingHandles drawing={drawing} updateDrawing={updateDrawing} />
    </>
  );
}
