import { availableParallelism } from 'node:os';
import type { BoundingBox } from '@sidehill/core/geodesy';
import { Piscina } from 'piscina';
// On Linux, sharp must be loaded by the main thread before a worker thread uses it.
import 'sharp';
import type { SliceTask } from '../topo/sliceSource';
import type { TileTask } from './workerTasks';

export interface WorkerPool {
  threadCount: number;
  renderTiles(tasks: TileTask[]): Promise<(Uint8Array | undefined)[]>;
  sliceSource(task: SliceTask): Promise<BoundingBox>;
  /**
   * Calls `action` on one item per thread at a time. After an error it starts no more, waits for
   * the calls in progress and rejects.
   */
  forEachConcurrently<Item>(
    items: Iterable<Item>,
    action: (item: Item) => Promise<void>,
  ): Promise<void>;
  close(): Promise<void>;
}

export function createWorkerPool(): WorkerPool {
  const threadCount = availableParallelism();
  const piscina = new Piscina({
    filename: new URL('worker.js', import.meta.url).href,
    execArgv: [],
    // geotiff imports web-worker, which throws in a thread that has no workerData.
    workerData: {},
    minThreads: threadCount,
    maxThreads: threadCount,
  });
  return {
    threadCount,
    renderTiles: (tasks) => piscina.run(tasks, { name: 'renderTiles' }),
    sliceSource: (task) => piscina.run(task, { name: 'sliceSource' }),
    async forEachConcurrently(items, action) {
      // A loop that throws closes the shared generator, which ends the other loops.
      const queue = (function* () {
        yield* items;
      })();
      const loops = Array.from({ length: threadCount }, async () => {
        for (const item of queue) await action(item);
      });
      await Promise.allSettled(loops);
      await Promise.all(loops);
    },
    close: () => piscina.destroy(),
  };
}
