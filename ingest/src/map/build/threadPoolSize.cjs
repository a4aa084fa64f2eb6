// sharp encodes images on libuv's thread pool, which has four threads by default. libuv reads this
// variable before the first ES module runs, so `npm run ingest` preloads this file with --require.
process.env.UV_THREADPOOL_SIZE ??= String(Math.max(4, require('node:os').availableParallelism()));
