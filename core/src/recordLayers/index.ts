export * from './features';
export * from './imageIds';
export * from './lineSources';
export * from './markerSources';
export type { RecordLayer, RecordSource } from './recordSource';
