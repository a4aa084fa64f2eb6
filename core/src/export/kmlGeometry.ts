import { type LonLat, type Position, toPosition } from '../geodesy';
import { closeRing } from '../measure';
import type { Shape, TrackPoint } from '../records';
import { splitSegments } from '../track';
import { createExportOutline } from './outline';
import { formatDecimal, formatElement, formatTextElement } from './xml';

type Vertex = Position & { altM?: number | null };

/** Drapes a line over the terrain, which would otherwise hide its long segments. */
const TESSELLATE_ELEMENT = formatTextElement('tessellate', 1);

export function formatPoint(vertex: Vertex): string {
  return formatElement('Point', [formatCoordinates([vertex])]);
}

export function formatShapeGeometry(shape: Shape): string {
  const outline = createExportOutline(shape);
  if (shape.type === 'line') return formatLineString(outline.map(toPosition));
  return formatElement('Polygon', [
    TESSELLATE_ELEMENT,
    formatBoundary('outerBoundaryIs', outline),
    ...(shape.holes ?? []).map((hole) => formatBoundary('innerBoundaryIs', closeRing(hole))),
  ]);
}

/** A `gx:Track` needs a time for every point, so any other track is written as lines. */
export function formatTrackGeometry(points: TrackPoint[]): string {
  const segments = splitSegments(points);
  return isFullyTimed(points)
    ? formatElement('gx:MultiTrack', segments.map(formatTimedSegment))
    : formatElement('MultiGeometry', segments.map(formatLineString));
}

/** Returns an element for each point, with the fields that `formatTrackGeometry` leaves out. */
export function formatTrackPointDetails(points: TrackPoint[]): string {
  const isTimeInGeometry = isFullyTimed(points);
  const details = points.map(({ t, accuracyM, speedMps }) =>
    formatElement('sidehill:trackPoint', [], {
      time: isTimeInGeometry ? null : t,
      accuracy: accuracyM,
      speed: speedMps,
    }),
  );
  return formatElement('sidehill:trackPoints', details);
}

function isFullyTimed(points: TrackPoint[]): boolean {
  return points.every(({ t }) => t !== null);
}

function formatTimedSegment(points: TrackPoint[]): string {
  return formatElement('gx:Track', [
    ...points.map(({ t }) => formatTextElement('when', t)),
    ...points.map((point) => formatTextElement('gx:coord', formatVertex(point, ' '))),
  ]);
}

function formatLineString(vertices: Vertex[]): string {
  return formatElement('LineString', [TESSELLATE_ELEMENT, formatCoordinates(vertices)]);
}

function formatBoundary(name: string, ring: LonLat[]): string {
  return formatElement(name, [
    formatElement('LinearRing', [formatCoordinates(ring.map(toPosition))]),
  ]);
}

function formatCoordinates(vertices: Vertex[]): string {
  return formatTextElement(
    'coordinates',
    vertices.map((vertex) => formatVertex(vertex, ',')).join(' '),
  );
}

function formatVertex({ lon, lat, altM = null }: Vertex, separator: string): string {
  return (altM === null ? [lon, lat] : [lon, lat, altM]).map(formatDecimal).join(separator);
}
