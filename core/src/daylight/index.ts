export * from './moon';
export * from './shootingLight';
export * from './sun';
