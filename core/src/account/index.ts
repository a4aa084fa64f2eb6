export * from './api';
export * from './billing';
export * from './plan';
export * from './proFeatures';
export * from './schemas';
