import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createMessages, createWindFields, TEST_MODELS } from './forecast/__tests__/gribFixtures';
import { scanGribFile } from './forecast/grib/gribFile';
import { parseIndexFile } from './forecast/grib/indexFile';
import { createTestDirectory } from './map/__tests__/fixtures';

const FUZZ_PARAMETERS = { seed: 1, numRuns: 300 };
/** Covers every section before the packed values. */
const MUTATED_BYTE_COUNT = 200;
const INDEX_TEXT = `1:0:d=2027101012:UGRD:10 m above ground:anl:
2:900:d=2027101012:VGRD:10 m above ground:anl:`;

const { writeFile } = createTestDirectory();

function mutateBytes(original: Buffer): fc.Arbitrary<Buffer> {
  const offset = fc.noBias(fc.nat(Math.min(original.length, MUTATED_BYTE_COUNT) - 1));
  return fc.array(fc.tuple(offset, fc.nat(255)), { minLength: 1, maxLength: 4 }).map((edits) => {
    const bytes = Buffer.from(original);
    for (const [index, value] of edits) bytes[index] = value;
    return bytes;
  });
}

it('scans a mutated GRIB2 file, or names it in the error', async () => {
  const options = { ...TEST_MODELS.hrrr, issuedAt: '2027-10-10T12:00Z' };
  const original = Buffer.concat(createMessages(options, createWindFields(5, 0)));

  await fc.assert(
    fc.asyncProperty(mutateBytes(original), async (bytes) => {
      const filePath = writeFile('mutated.grib2', bytes);
      await scanGribFile(filePath).catch((error: Error) =>
        expect(error.message).toContain(filePath),
      );
    }),
    FUZZ_PARAMETERS,
  );
});

it('parses a mutated index, or names the record in the error', () => {
  fc.assert(
    fc.property(mutateBytes(Buffer.from(INDEX_TEXT)), (bytes) => {
      try {
        parseIndexFile(bytes.toString());
      } catch (error) {
        expect(String(error)).toMatch(/record \d+ is not in the \.idx format/);
      }
    }),
    FUZZ_PARAMETERS,
  );
});
