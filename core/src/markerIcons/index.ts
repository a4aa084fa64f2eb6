export * from './mapImages';
export * from './paths';
