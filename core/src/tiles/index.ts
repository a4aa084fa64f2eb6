export * from './terrarium';
export * from './tileGrid';
export * from './tilesets';
export * from './vectorLayers';
