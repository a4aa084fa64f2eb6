export * from './errorRegion';
export * from './sighting';
export * from './sightingForm';
