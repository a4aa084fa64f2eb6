const TIME_SLICE_MS = 40;

/** Resolves in a later task, so that input and rendering run between the slices of a long job. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Calls `runStep` with each index below `stepCount`, and yields after every `TIME_SLICE_MS`. */
export async function runInTimeSlices(
  stepCount: number,
  runStep: (index: number) => void,
): Promise<void> {
  let sliceStartMs = Date.now();
  for (let index = 0; index < stepCount; index++) {
    runStep(index);
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) continue;
    await yieldToEventLoop();
    sliceStartMs = Date.now();
  }
}
