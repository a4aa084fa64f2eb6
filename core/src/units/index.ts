export * from './conversions';
export * from './format';
