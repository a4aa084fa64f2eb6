export * from './clockAlignment';
export * from './elevationProfile';
export * from './fixFilter';
export * from './outline';
export * from './recording';
export * from './statistics';
export * from './summary';
