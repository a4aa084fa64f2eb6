export * from './colors';
export * from './logo';
export * from './metrics';
