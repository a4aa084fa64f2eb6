export * from './api';
export * from './billing';
export * from './plan';
export * from './schemas';
