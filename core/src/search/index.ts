export * from './api';
export * from './format';
export * from './nameIndex';
export * from './placeIndex';
export * from './placeSearch';
export * from './query';
export * from './schemas';
export { splitNameWords } from './words';
