import { readFileSync } from 'node:fs';
import { getReferencePath, hasReferenceData } from '@sidehill/dev/testing/referenceData';
import readExif from 'exif-reader';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { readExifPosition } from '.';

/** Returns the GPS tags of a photo in the flat form in which the picker of `platform` reports them. */
async function readPickerExif(fileName, platform) {
  const { exif } = await sharp(getReferencePath(`photos/${fileName}`)).metadata();
  const tags = readExif(exif).GPSInfo;
  if (!tags?.GPSLatitude) return {};

  function toDegrees([degrees, minutes, seconds], ref) {
    const sign = platform === 'android' && 'SW'.includes(ref) ? -1 : 1;
    return sign * (degrees + minutes / 60 + seconds / 3600);
  }

  return {
    ...tags,
    GPSLatitude: toDegrees(tags.GPSLatitude, tags.GPSLatitudeRef),
    GPSLongitude: toDegrees(tags.GPSLongitude, tags.GPSLongitudeRef),
  };
}

describe.skipIf(!hasReferenceData)('real photos', () => {
  it.each(['ios', 'android'])('give the position that ExifTool reads, on %s', async (platform) => {
    const { files } = JSON.parse(readFileSync(getReferencePath('photos/expected.json'), 'utf8'));

    const positions = await Promise.all(
      files.map(async ({ file }) => readExifPosition(await readPickerExif(file, platform))),
    );

    expect(positions).toEqual(
      files.map(({ expected: { lat, lon } }) =>
        lat === null ? null : { lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) },
      ),
    );
  });
});
