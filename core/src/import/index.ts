export * from './duplicates';
export * from './errors';
export { checkImportFileSize } from './limits';
export { convertLinesToTracks } from './lineTracks';
export * from './parseImportFile';
export type * from './result';
