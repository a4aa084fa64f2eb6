import { formatArea, formatDistance, formatLength, formatRange, type UnitSystem } from '../units';
import type { ShapeGeometry, ShapeMeasurement } from './shapeMeasurement';

export const SHAPE_TYPE_LABELS = { line: 'Line', polygon: 'Polygon', circle: 'Circle' } as const;

/** Returns the formatted totals of a shape by label, with the main one first. */
export function formatShapeFigures(
  { type, radiusM }: ShapeGeometry,
  { lengthM, areaM2 }: ShapeMeasurement,
  units: UnitSystem,
): Record<string, string> {
  const area = areaM2 === null ? '–' : formatArea(areaM2, units);
  switch (type) {
    case 'line':
      return {
        Distance: formatLength(lengthM, units),
        [units === 'imperial' ? 'In yards' : 'In metres']: formatRange(lengthM, units),
      };
    case 'polygon':
      return { Area: area, Perimeter: formatDistance(lengthM, units) };
    case 'circle':
      return { Area: area, Radius: formatDistance(radiusM ?? 0, units) };
  }
}
