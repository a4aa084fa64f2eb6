export * from './angles';
export * from './sphere';
export * from './types';
