export * from './duplicates';
export * from './errors';
export { checkImportFileSize } from './limits';
export { convertLinesToTracks } from './lineTracks';
export * from './parseImportFile';
export * from './parseImportFiles';
export * from './photoMarkers';
export type * from './result';
