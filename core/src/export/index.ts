export type { ExportRecords } from './types';
export * from './gpx';
export * from './kml';
