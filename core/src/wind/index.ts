export * from './format';
export * from './goodHours';
export * from './overlayFeatures';
export * from './overlayLayers';
export * from './standPlans';
