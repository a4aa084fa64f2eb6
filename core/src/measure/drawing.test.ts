import { describe, expect, it } from 'vitest';
import type { LonLat } from '../geodesy';
import type { Shape } from '../records';
import {
  addHandle,
  addUndoStep,
  changeDrawingType,
  createDrawing,
  createDrawingFromShape,
  getDrawingGeometry,
  moveHandle,
  undoDrawingStep,
} from './drawing';

const ORIGIN: LonLat = [-110, 45];
const EAST_500_M: LonLat = [-109.99364084474, 44.99999982355];
const NORTH: LonLat = [-110, 45.01];

function drawShape(type: Shape['type'], handles: LonLat[]) {
  return handles.reduce(addHandle, createDrawing(type));
}

describe('drawing', () => {
  it('undoes the last vertex', () => {
    const drawing = drawShape('line', [ORIGIN, NORTH]);

    expect(undoDrawingStep(drawing).handles).toEqual([ORIGIN]);
  });

  it('undoes a whole drag in one step', () => {
    const dragStart = addUndoStep(drawShape('line', [ORIGIN, NORTH]));
    const dragEnd = moveHandle(moveHandle(dragStart, 1, [-110, 45.02]), 1, EAST_500_M);

    expect(undoDrawingStep(dragEnd).handles).toEqual([ORIGIN, NORTH]);
  });

  it('restores the vertices that a change to a circle dropped', () => {
    const polygon = drawShape('polygon', [ORIGIN, NORTH, EAST_500_M]);

    expect(undoDrawingStep(changeDrawingType(polygon, 'circle'))).toEqual(polygon);
  });

  it('takes the radius of a circle from the latest point', () => {
    const geometry = getDrawingGeometry(drawShape('circle', [ORIGIN, NORTH, EAST_500_M]));

    expect(geometry).toMatchObject({ coords: [ORIGIN], radiusM: expect.closeTo(500, 3) });
  });

  it('has no radius after two taps on one point', () => {
    expect(getDrawingGeometry(drawShape('circle', [ORIGIN, ORIGIN])).radiusM).toBeNull();
  });

  it('keeps the radius of a saved circle', () => {
    const circle = { type: 'circle' as const, coords: [ORIGIN], holes: null, radiusM: 275 };

    expect(getDrawingGeometry(createDrawingFromShape(circle)).radiusM).toBeCloseTo(275, 6);
  });

  it('wraps a vertex on a repeated copy of the world', () => {
    expect(drawShape('line', [[250, 45]]).handles).toEqual([ORIGIN]);
  });
});
