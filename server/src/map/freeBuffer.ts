import { MessageChannel } from 'node:worker_threads';

const closedPort = new MessageChannel().port1;
closedPort.close();

/**
 * Frees `buffer` now, and leaves its views empty: a closed port discards what is transferred to it.
 * From Node 21, `buffer.transfer(0)` does the same.
 */
export function freeBuffer(buffer: ArrayBuffer): void {
  closedPort.postMessage(null, [buffer]);
}
