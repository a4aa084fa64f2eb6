export * from './angles';
export * from './bounds';
export * from './sphere';
export * from './types';
