export * from './drivers';
export * from './types';
