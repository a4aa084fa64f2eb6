import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';

const NON_PRODUCT_PATH = /^[./]*(dev|bench)\/|__tests__|\.test\.tsx?$/;

function listSourcePaths(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources)
    .filter((sourcePath) => !sourcePath.includes('node_modules'))
    .map((sourcePath) => sourcePath.replace(process.cwd(), ''));
}

it.each([
  'server/dist',
  'web/dist',
  'mobile/dist/_expo/static/js/ios',
  'mobile/dist/_expo/static/js/android',
])('%s contains nothing from dev/', (directory) => {
  const sourcePaths = listSourcePaths(directory);

  expect(sourcePaths).toContainEqual(expect.stringContaining('core/src/'));
  expect(sourcePaths.filter((sourcePath) => NON_PRODUCT_PATH.test(sourcePath))).toEqual([]);
});
