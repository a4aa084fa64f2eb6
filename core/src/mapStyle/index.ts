export * from './buildMapStyle';
export * from './landInfo';
export * from './landLegend';
export * from './lineLegend';
export * from './mapInfo';
export * from './options';
export * from './resources';
