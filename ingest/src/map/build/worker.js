// A worker thread does not inherit the TypeScript loader of the thread that starts it.
import { register } from 'tsx/esm/api';

register();

export const { renderTiles, sliceSource } = await import('./workerTasks.ts');
