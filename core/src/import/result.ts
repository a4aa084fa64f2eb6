import type { Favorite, Marker, Shape, Track, TrackPoint } from '../records';

type Unsaved<SavedRecord> = Omit<SavedRecord, 'updatedAt' | 'deletedAt'>;

export type ImportedMarker = Unsaved<Marker>;
export type ImportedShape = Unsaved<Shape>;
export type ImportedFavorite = Unsaved<Favorite>;

export interface ImportedTrack extends Omit<Unsaved<Track>, 'startedAt'> {
  /** Null if no point has a time. */
  startedAt: string | null;
  points: TrackPoint[];
}

export type ImportedRecord =
  | { type: 'marker'; record: ImportedMarker }
  | { type: 'shape'; record: ImportedShape }
  | { type: 'track'; record: ImportedTrack }
  | { type: 'favorite'; record: ImportedFavorite };

/** An image of a KMZ archive. `addPhotoMarkers` gives each one a marker of its own. */
export interface ImportedPhoto {
  recordId: string;
  bytes: Uint8Array;
}

/** Something in the file that is not imported whole. Both texts are written for the user. */
export interface ImportWarning {
  kind: 'skipped' | 'shortened';
  subject: string;
  reason: string;
}

export interface ImportResult {
  markers: ImportedMarker[];
  tracks: ImportedTrack[];
  shapes: ImportedShape[];
  /** Only Sidehill's own exports hold favourites. */
  favorites: ImportedFavorite[];
  /** Each line of `shapes` that has elevations or times, as a track with the same id. */
  lineTracks: ImportedTrack[];
  photos: ImportedPhoto[];
  warnings: ImportWarning[];
}
