export * from './heading';
export * from './magneticModel';
