export * from './drawing';
export * from './geometry';
export * from './selfIntersection';
export * from './shapeMeasurement';
