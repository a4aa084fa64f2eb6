/** What import and export share, so that an exported record imports unchanged. */
export * from './contentId';
export * from './embeddedRecord';
