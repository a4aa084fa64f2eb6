import type { SourceGeometry, SourcePoint } from './features';
import { parseDecimal, parseMagnitude, parseTimestamp } from './values';
import {
  findChild,
  findDescendants,
  getChildText,
  getDescendantText,
  getText,
  type XmlElement,
} from './xml';

/** Returns the geometries of a Placemark, at any depth of MultiGeometry. */
export function readGeometries(placemark: XmlElement): SourceGeometry[] {
  const pointDetails = findDescendants(findChild(placemark, 'ExtendedData'), 'trackPoint');
  if (pointDetails.length > 0) return [readSidehillTrack(placemark, pointDetails)];

  const segments = findDescendants(placemark, 'Track').map(readTrackSegment);
  const paths = [
    ...(segments.length > 0 ? [joinSegments(segments)] : []),
    ...findDescendants(placemark, 'LineString').map(readLine),
    ...findPolygons(placemark).map(readPolygon),
  ];
  // Beside a line or a polygon, a point only positions the label.
  if (paths.length > 0) return paths;

  const t = parseTimestamp(getChildText(findChild(placemark, 'TimeStamp'), 'when'));
  return findDescendants(placemark, 'Point').map((point) => ({
    type: 'point',
    // An altitude of 0 is what apps write for a point on the ground.
    points: readCoordinates(point)
      .slice(0, 1)
      .map((position) => ({ ...position, t, altM: position.altM || null })),
  }));
}

function readLine(lineString: XmlElement): SourceGeometry {
  return { type: 'line', points: readCoordinates(lineString) };
}

/** A LinearRing outside a Polygon is an area too. */
function findPolygons(placemark: XmlElement): XmlElement[] {
  const polygons = findDescendants(placemark, 'Polygon');
  return polygons.length > 0 ? polygons : findDescendants(placemark, 'LinearRing');
}

function readPolygon(polygon: XmlElement): SourceGeometry {
  return {
    type: 'polygon',
    points: readCoordinates(findChild(polygon, 'outerBoundaryIs') ?? polygon),
    holes: findDescendants(polygon, 'innerBoundaryIs')
      .flatMap((boundary) => findDescendants(boundary, 'LinearRing'))
      .map(readCoordinates),
  };
}

/** Pairs each `gx:coord` with the `when` of the same index. An empty one marks a lost fix. */
function readTrackSegment(track: XmlElement): SourcePoint[] {
  const times = findDescendants(track, 'when');
  return findDescendants(track, 'coord').flatMap((coord, index) => {
    const text = getText(coord);
    return text ? createPoint(text.split(/[\s,]+/), parseTimestamp(getText(times[index]))) : [];
  });
}

function joinSegments(segments: SourcePoint[][]): SourceGeometry {
  return {
    type: 'track',
    points: segments
      .filter((segment) => segment.length > 0)
      .flatMap((segment, segmentIndex) => segment.map((point) => ({ ...point, segmentIndex }))),
  };
}

/** Sidehill exports a `sidehill:trackPoint` for each point, and LineStrings if a time is missing. */
function readSidehillTrack(placemark: XmlElement, pointDetails: XmlElement[]): SourceGeometry {
  const track = joinSegments([
    ...findDescendants(placemark, 'Track').map(readTrackSegment),
    ...findDescendants(placemark, 'LineString').map(readCoordinates),
  ]);
  if (track.points.length !== pointDetails.length) return track;
  const points = track.points.map((point, index) => {
    const { time, accuracy, speed } = pointDetails[index]!.attributes;
    return {
      ...point,
      t: point.t ?? parseTimestamp(time),
      accuracyM: parseMagnitude(accuracy),
      speedMps: parseMagnitude(speed),
    };
  });
  return { type: 'track', points };
}

/** Reads `lon,lat[,alt]` tuples. Spaces around the commas are invalid, but common. */
function readCoordinates(geometry: XmlElement): SourcePoint[] {
  return getDescendantText(geometry, 'coordinates')
    .replace(/\s+/g, ' ')
    .replace(/ ?, ?/g, ',')
    .split(' ')
    .filter(Boolean)
    .map((tuple) => createPoint(tuple.split(','), null));
}

function createPoint(values: string[], t: string | null): SourcePoint {
  // More than three values means decimal commas, which make the position ambiguous.
  const [lon, lat, altitude] = values.length <= 3 ? values : [];
  return {
    segmentIndex: 0,
    t,
    lat: parseDecimal(lat) ?? NaN,
    lon: parseDecimal(lon) ?? NaN,
    altM: parseDecimal(altitude),
    accuracyM: null,
    speedMps: null,
  };
}
