import type { Favorite, Marker, Shape, Track, TrackPoint } from '../records';

export type TrackWithPoints = Track & { points: TrackPoint[] };

export interface ExportRecords {
  markers: Marker[];
  favorites: Favorite[];
  shapes: Shape[];
  tracks: TrackWithPoints[];
}
