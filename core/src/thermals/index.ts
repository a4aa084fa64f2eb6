export * from './estimate';
export * from './format';
export * from './site';
