import type { TrackPoint } from '../records';
import type { ImportWarning } from './result';
import type { XmlElement } from './xml';

/** A position as the file gives it. `lat` and `lon` may be NaN or out of range. */
export type SourcePoint = TrackPoint;

export interface SourceGeometry {
  type: 'point' | 'line' | 'polygon' | 'track';
  /** For a polygon, the outer ring. */
  points: SourcePoint[];
  holes?: SourcePoint[][];
}

/** Text in which another app names an icon or a colour; '' where the file has none. */
export interface SourceStyle {
  icon: string;
  pointColor: string;
  lineColor: string;
}

/** A waypoint, route, track or placemark, before Sidehill's rules and limits are applied. */
export interface SourceFeature {
  name: string;
  notes: string;
  style: SourceStyle;
  geometries: SourceGeometry[];
  /** The `src` of each image in the description and the attributes. */
  imageUrls: string[];
  /** The text of `sidehill:record`, or ''. */
  embeddedRecordJson: string;
}

export interface SourceDocument {
  features: SourceFeature[];
  warnings: ImportWarning[];
}

/** Collects the features of one format from a stream of elements. */
export interface FormatReader {
  consumeElement(element: XmlElement): boolean;
  finishDocument(): SourceDocument;
}
