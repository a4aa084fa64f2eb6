export * from './format';
export * from './lineOfSight';
export * from './overlay';
export * from './viewshed';
