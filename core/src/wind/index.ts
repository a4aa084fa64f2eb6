export * from './format';
export * from './goodHours';
export * from './hourColors';
export * from './overlayFeatures';
export * from './overlayLayers';
export { calculateWindOverlayView, type WindOverlayView } from './overlayView';
export * from './standPlans';
export * from './stands';
