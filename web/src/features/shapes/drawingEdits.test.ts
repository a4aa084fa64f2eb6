import { createDrawing, type Drawing, undoDrawingStep } from '@sidehill/core/measure';
import { expect, it } from 'vitest';
import { calculatePathCenter, insertHandle, moveDrawing, removeHandle } from './drawingEdits';

const TRIANGLE: Drawing = {
  ...createDrawing('polygon'),
  handles: [
    [0, 0],
    [8, 0],
    [0, 8],
  ],
};

it('inserts a point between its neighbours', () => {
  expect(insertHandle(TRIANGLE, 1, [4, 0]).handles.map(([lon]) => lon)).toEqual([0, 4, 8, 0]);
});

it('removes the point at an index', () => {
  expect(removeHandle(TRIANGLE, 1).handles).toEqual([
    [0, 0],
    [0, 8],
  ]);
});

it('restores a removed point with one undo', () => {
  expect(undoDrawingStep(removeHandle(TRIANGLE, 1))).toEqual(TRIANGLE);
});

it("moves a polygon's holes with it", () => {
  const drawing: Drawing = {
    ...TRIANGLE,
    holes: [
      [
        [1, 1],
        [2, 1],
        [1, 2],
      ],
    ],
  };

  const { handles, holes } = moveDrawing(drawing, [14, 24]);

  expect([handles[0], holes?.[0]?.[0]]).toEqual([
    [10, 20],
    [11, 21],
  ]);
});

it('finds the middle of an edge that crosses the antimeridian', () => {
  expect(
    calculatePathCenter([
      [179, 50],
      [-177, 52],
    ]),
  ).toEqual([-179, 51]);
});
