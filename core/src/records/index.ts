export * from './appearance';
export * from './schemas';
export * from './updatedAt';
