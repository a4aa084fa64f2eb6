export * from './bundle';
export * from './estimate';
export * from './land';
