export * from './elevationSource';
export * from './grid';
export * from './mesh';
export * from './pointTerrain';
export * from './profile';
