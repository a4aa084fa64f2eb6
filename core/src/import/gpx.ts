import type { FormatReader, SourceFeature, SourceGeometry, SourcePoint } from './features';
import { extractOnxNotes } from './notes';
import { parseDecimal, parseMagnitude, parseTimestamp } from './values';
import {
  findChild,
  findDescendants,
  getChildText,
  getDescendantText,
  type XmlElement,
} from './xml';

interface RoutePointLabel {
  index: number;
  name: string;
  notes: string;
}

/** Reads GPX 1.0 and 1.1. Points are converted as they arrive, so no tree of them is built. */
export function createGpxReader(): FormatReader {
  const features: SourceFeature[] = [];
  const labelsByRoute = new Map<SourceFeature, RoutePointLabel[]>();
  let labels: RoutePointLabel[] = [];
  let points: SourcePoint[] = [];
  let segmentIndex = 0;

  function addFeature(element: XmlElement, type: SourceGeometry['type']): void {
    const feature = readFeature(element, { type, points, holes: readHoles(element) });
    features.push(feature);
    labelsByRoute.set(feature, labels);
    labels = [];
    points = [];
    segmentIndex = 0;
  }

  function addRoutePoint(element: XmlElement): void {
    const label = {
      index: points.length,
      name: getChildText(element, 'name'),
      notes: readNotes(element),
    };
    if (label.name || label.notes) labels.push(label);
    points.push(readPoint(element, 0));
  }

  return {
    consumeElement(element) {
      switch (element.name) {
        case 'trkpt':
          points.push(readPoint(element, segmentIndex));
          return true;
        case 'rtept':
          addRoutePoint(element);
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
    finishDocument: () => ({ features: addRoutePointNotes(features, labelsByRoute), warnings: [] }),
  };
}

/**
 * Adds a line to the notes of each route for each of its labelled points, except those that the file
 * repeats as a waypoint, as Garmin and others do.
 */
function addRoutePointNotes(
  features: SourceFeature[],
  labelsByRoute: Map<SourceFeature, RoutePointLabel[]>,
): SourceFeature[] {
  const featureNames = new Set(features.map(({ name }) => name).filter(Boolean));
  return features.map((feature) => {
    const lines = (labelsByRoute.get(feature) ?? [])
      .filter(({ name }) => !featureNames.has(name))
      .map(
        ({ index, name, notes }) =>
          `Point ${index + 1}: ${[name, notes].filter(Boolean).join(' – ')}`,
      );
    return { ...feature, notes: [feature.notes, ...lines].join('\n') };
  });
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

function readNotes(element: XmlElement): string {
  const notes = new Set([
    extractOnxNotes(getChildText(element, 'desc')),
    getChildText(element, 'cmt'),
  ]);
  return [...notes].join('\n').trim();
}

function readFeature(element: XmlElement, geometry: SourceGeometry): SourceFeature {
  const extensions = findChild(element, 'extensions');
  const symbol = getChildText(element, 'sym');
  // onX, OsmAnd, Gaia GPS and Organic Maps write `color`; Garmin writes `DisplayColor`.
  const color =
    getDescendantText(extensions, 'color') || getDescendantText(extensions, 'DisplayColor');
  // Garmin puts a waypoint's colour in its symbol, as in "Flag, Blue".
  const [, symbolColor = ''] = symbol.split(', ');
  return {
    name: getChildText(element, 'name'),
    notes: readNotes(element),
    style: {
      icon: getChildText(extensions, 'icon') || symbol,
      pointColor: color || symbolColor,
      lineColor: color,
    },
    geometries: [geometry],
    imageUrls: [],
    embeddedRecordJson: getChildText(extensions, 'record'),
  };
}
