/** Fails if the source maps of a production bundle list a file from dev/, bench/ or a test. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORIES = ['server/dist', 'web/dist', 'mobile/dist'];
const NON_PRODUCT_PATH = /^[./]*(dev|bench)\/|__tests__|\.test\.tsx?$/;

function listSourcePaths(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources)
    .filter((sourcePath) => !sourcePath.includes('node_modules'))
    .map((sourcePath) => sourcePath.replace(process.cwd(), ''));
}

for (const directory of BUNDLE_DIRECTORIES) {
  const sourcePaths = listSourcePaths(directory);
  const nonProductPaths = sourcePaths.filter((sourcePath) => NON_PRODUCT_PATH.test(sourcePath));
  if (sourcePaths.length === 0) throw new Error(`${directory} has no source map to check`);
  if (nonProductPaths.length > 0)
    throw new Error(`${directory} contains ${nonProductPaths.join(', ')}`);
  console.log(`${directory}: all ${sourcePaths.length} source files are product code`);
}
