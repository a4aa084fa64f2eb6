import { getReferencePath, hasReferenceData } from '@sidehill/dev/testing/referenceData';
import { describe, expect, it } from 'vitest';
import { BUILD_TIMEOUT_MS, createTestDirectory } from '../__tests__/fixtures';
import { runProgram } from '../__tests__/gdal';
import { hashTiles } from '../__tests__/readTilesets';

const FILES = [
  { type: 'elevation', name: '3dep_1m_utm13_predictor3.tif', width: 128, height: 96 },
  { type: 'imagery', name: 'm_3607717_sw_18_1_20160620_subset.tif', width: 300, height: 300 },
] as const;
const CUT_COLUMN = 53;
const CUT_ROW = 41;

describe.skipIf(!hasReferenceData)('UTM files that gdal_translate cuts into four', () => {
  const { buildSources, getPath } = createTestDirectory();

  function getEntry({ type, name }: (typeof FILES)[number]) {
    return { type, path: getReferencePath(`geodata/${type}/${name}`) };
  }

  function cutIntoQuarters(file: (typeof FILES)[number]) {
    const windows = [
      [CUT_COLUMN, CUT_ROW, file.width - CUT_COLUMN, file.height - CUT_ROW],
      [0, CUT_ROW, CUT_COLUMN, file.height - CUT_ROW],
      [CUT_COLUMN, 0, file.width - CUT_COLUMN, CUT_ROW],
      [0, 0, CUT_COLUMN, CUT_ROW],
    ];
    return windows.map((window, index) => {
      const path = getPath(`${index}-${file.name}`);
      runProgram('gdal_translate', ['-srcwin', ...window, getEntry(file).path, path]);
      return { type: file.type, path };
    });
  }

  it('give the same tiles as the whole', { timeout: BUILD_TIMEOUT_MS }, async () => {
    const wholeDirectory = await buildSources(FILES.map(getEntry));

    const cutDirectory = await buildSources(FILES.flatMap(cutIntoQuarters));

    expect(hashTiles(cutDirectory)).toEqual(hashTiles(wholeDirectory));
  });
});
