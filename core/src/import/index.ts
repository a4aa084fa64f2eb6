export * from './duplicates';
export * from './errors';
export { checkImportFileSize } from './limits';
export * from './parseImportFile';
export type * from './result';
