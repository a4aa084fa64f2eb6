import { execFileSync } from 'node:child_process';
import { startServerProcess } from '@sidehill/dev/testing/serverProcess';

const PREPARE_REGION_SCRIPT = `
  import { prepareDemoRegion } from '@sidehill/dev/demo/prepareDemoRegion.ts';
  console.log(JSON.stringify(await prepareDemoRegion({ size: 'test' })));`;

/** Returns the small demo region, built in a child process because Jest cannot load the builder. */
function prepareTestRegion() {
  const args = ['--import', 'tsx', '--input-type', 'module', '--eval', PREPARE_REGION_SCRIPT];
  return JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' }));
}

/**
 * Runs the real server for the tests of one file. The returned object is filled in before the first
 * test. With `hasMapData` it serves the small demo region around 45, -110.
 */
export function setUpServer({ hasMapData = false } = {}) {
  const server = {};
  beforeAll(async () => {
    const options = hasMapData ? { mapDataDirectory: prepareTestRegion().mapDataDirectory } : {};
    Object.assign(server, await startServerProcess(options));
  });
  afterAll(() => server.stop());
  return server;
}
