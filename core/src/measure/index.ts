export * from './drawing';
export * from './figures';
export * from './geometry';
export * from './selfIntersection';
export * from './shapeMeasurement';
