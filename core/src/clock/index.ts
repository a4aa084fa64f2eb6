export * from './clock';
export * from './timeSlices';
