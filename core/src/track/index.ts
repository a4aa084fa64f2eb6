export * from './elevationProfile';
export * from './fixFilter';
export * from './outline';
export * from './statistics';
