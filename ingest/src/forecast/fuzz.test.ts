import { createTemporaryDatabase } from '@sidehill/dev/testing/temporaryDatabase';
import fc from 'fast-check';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createTestDirectory } from '../map/__tests__/fixtures';
import { createMessages, createWindFields, TEST_MODELS } from './__tests__/gribFixtures';
import { parseIndexFile } from './grib/indexFile';
import { importForecastFiles } from './importForecast';

const FUZZ_PARAMETERS = { seed: 1, numRuns: 150 };
/** Covers every section before the packed values. */
const GRIB_HEADER_BYTE_COUNT = 200;
const INDEX_TEXT = `1:0:d=2027101012:UGRD:10 m above ground:anl:
2:900:d=2027101012:VGRD:10 m above ground:anl:`;

const { writeFile } = createTestDirectory();

type ByteEdit = [offset: number, value: number];

function createEditsArbitrary(byteCount: number): fc.Arbitrary<ByteEdit[]> {
  const offset = fc.noBias(fc.nat(byteCount - 1));
  return fc.array(fc.tuple(offset, fc.nat(255)), { minLength: 1, maxLength: 3 });
}

function applyEdits(original: Buffer, edits: ByteEdit[]): Buffer {
  const bytes = Buffer.from(original);
  for (const [offset, value] of edits) bytes[offset] = value;
  return bytes;
}

it.each(['gfs', 'hrrr'] as const)(
  'imports a mutated %s file, or names it in the error',
  async (modelName) => {
    const { database, drop } = await createTemporaryDatabase();
    onTestFinished(drop);
    // GDAL prints each error besides returning it.
    vi.spyOn(console, 'error').mockReturnValue();
    const options = { ...TEST_MODELS[modelName], issuedAt: '2027-10-10T12:00Z' };
    const messages = createMessages(options, createWindFields(5, 0));

    const property = fc.asyncProperty(
      createEditsArbitrary(GRIB_HEADER_BYTE_COUNT),
      async (edits) => {
        // With equal edits the messages still form one step, so they reach the decoder.
        const bytes = Buffer.concat(messages.map((message) => applyEdits(message, edits)));
        const filePath = writeFile('mutated.grib2', bytes);
        await importForecastFiles(database, [filePath]).catch((error: Error) =>
          expect(error.message).toContain(filePath),
        );
      },
    );

    await fc.assert(property, FUZZ_PARAMETERS);
  },
);

it('parses a mutated index, or names the record in the error', () => {
  fc.assert(
    fc.property(createEditsArbitrary(INDEX_TEXT.length), (edits) => {
      try {
        parseIndexFile(applyEdits(Buffer.from(INDEX_TEXT), edits).toString());
      } catch (error) {
        expect(String(error)).toMatch(/record \d+ is not in the \.idx format/);
      }
    }),
    FUZZ_PARAMETERS,
  );
});
