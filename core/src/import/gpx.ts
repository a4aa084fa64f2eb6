import type { FormatReader, SourceFeature, SourceGeometry, SourcePoint } from './features';
import { extractOnxNotes } from './notes';
import type { ImportWarning } from './result';
import { parseDecimal, parseMagnitude, parseTimestamp } from './values';
import {
  findChild,
  findDescendants,
  getChildText,
  getDescendantText,
  type XmlElement,
} from './xml';

/** Reads GPX 1.0 and 1.1. Points are converted as they arrive, so no tree of them is built. */
export function createGpxReader(): FormatReader {
  const features: SourceFeature[] = [];
  const routePointNames = new Set<string>();
  let points: SourcePoint[] = [];
  let segmentIndex = 0;

  function addFeature(element: XmlElement, type: SourceGeometry['type']): void {
    features.push(readFeature(element, { type, points, holes: readHoles(element) }));
    points = [];
    segmentIndex = 0;
  }

  return {
    consumeElement(element) {
      switch (element.name) {
        case 'trkpt':
          points.push(readPoint(element, segmentIndex));
          return true;
        case 'rtept':
          points.push(readPoint(element, 0));
          routePointNames.add(getChildText(element, 'name'));
          return true;
        case 'trkseg':
          if (points.at(-1)?.segmentIndex === segmentIndex) segmentIndex += 1;
          return true;
        case 'trk':
          addFeature(element, 'track');
          return true;
        case 'rte':
          // GPX has no polygons. onX writes one as a route of this type.
          addFeature(element, getChildText(element, 'type') === 'Area' ? 'polygon' : 'line');
          return true;
        case 'wpt':
          features.push(readFeature(element, { type: 'point', points: [readPoint(element, 0)] }));
          return true;
        default:
          return false;
      }
    },
    finishDocument: () => ({ features, warnings: listLostNameWarnings(routePointNames, features) }),
  };
}

/** Garmin and others repeat each named point of a route as a waypoint, which keeps its name. */
function listLostNameWarnings(
  routePointNames: Set<string>,
  features: SourceFeature[],
): ImportWarning[] {
  const featureNames = new Set(features.map(({ name }) => name));
  if ([...routePointNames].every((name) => name === '' || featureNames.has(name))) return [];
  const reason = "The names and notes of their points aren't imported.";
  return [{ kind: 'shortened', subject: 'Routes', reason }];
}

function readPoint(element: XmlElement, segmentIndex: number): SourcePoint {
  const extensions = findChild(element, 'extensions');
  return {
    segmentIndex,
    t: parseTimestamp(getChildText(element, 'time')),
    lat: parseDecimal(element.attributes.lat) ?? NaN,
    lon: parseDecimal(element.attributes.lon) ?? NaN,
    altM: parseDecimal(getChildText(element, 'ele')),
    accuracyM: parseMagnitude(getChildText(extensions, 'accuracy')),
    speedMps: parseMagnitude(
      getChildText(element, 'speed') || getDescendantText(extensions, 'speed'),
    ),
  };
}

/** Only Sidehill's own exports have holes. */
function readHoles(element: XmlElement): SourcePoint[][] {
  const ringsByIndex = new Map<string | undefined, SourcePoint[]>();
  for (const vertex of findDescendants(element, 'holeVertex')) {
    const ring = ringsByIndex.get(vertex.attributes.holeIndex) ?? [];
    ring.push(readPoint(vertex, 0));
    ringsByIndex.set(vertex.attributes.holeIndex, ring);
  }
  return [...ringsByIndex.values()];
}

function readFeature(element: XmlElement, geometry: SourceGeometry): SourceFeature {
  const extensions = findChild(element, 'extensions');
  const symbol = getChildText(element, 'sym');
  // onX, OsmAnd, Gaia GPS and Organic Maps write `color`; Garmin writes `DisplayColor`.
  const color =
    getDescendantText(extensions, 'color') || getDescendantText(extensions, 'DisplayColor');
  // Garmin puts a waypoint's colour in its symbol, as in "Flag, Blue".
  const [, symbolColor = ''] = symbol.split(', ');
  const notes = new Set([
    extractOnxNotes(getChildText(element, 'desc')),
    getChildText(element, 'cmt'),
  ]);
  return {
    name: getChildText(element, 'name'),
    notes: [...notes].join('\n').trim(),
    style: {
      icon: getChildText(extensions, 'icon') || symbol,
      pointColor: color || symbolColor,
      lineColor: color,
    },
    geometries: [geometry],
    embeddedRecordJson: getChildText(extensions, 'record'),
  };
}
