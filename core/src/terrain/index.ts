export * from './elevationSource';
export * from './grid';
export * from './pointTerrain';
export * from './profile';
