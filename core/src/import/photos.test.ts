import { zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { buildKml, buildPointPlacemark, encodeText } from './__tests__/documents';
import { excludeExistingRecords } from './duplicates';
import { parseImportFile } from './parseImportFile';

const RUB_BYTES = Uint8Array.of(1);

function buildDescription(...imageUrls: string[]): string {
  const html = imageUrls.map((url) => `<img width=500 src="${url}">`).join('');
  return `<name>Wallow</name><description><![CDATA[${html}]]></description>`;
}

function parseKmz(content: string) {
  return parseImportFile(
    zipSync({
      'doc.kml': encodeText(buildKml(content)),
      'files/Big rub.jpg': RUB_BYTES,
      'files/bed.png': Uint8Array.of(2),
    }),
  );
}

it.each(['files/Big rub.jpg', './files/Big%20rub.jpg', 'files\\big rub.JPG'])(
  'gives a marker the photo that %s names',
  (imageUrl) => {
    const { markers, photos, warnings } = parseKmz(buildPointPlacemark(buildDescription(imageUrl)));

    expect(photos).toEqual([{ markerId: markers[0]!.id, bytes: RUB_BYTES }]);
    expect(warnings).toEqual([]);
  },
);

it('finds a photo in unescaped HTML', () => {
  const description = '<description><p><img src="files/Big rub.jpg"/></p></description>';

  expect(parseKmz(buildPointPlacemark(description)).photos).toMatchObject([{ bytes: RUB_BYTES }]);
});

it('keeps the first of two photos, and warns of the second', () => {
  const { photos, warnings } = parseKmz(
    buildPointPlacemark(buildDescription('files/Big rub.jpg', 'files/bed.png')),
  );

  expect(photos).toMatchObject([{ bytes: RUB_BYTES }]);
  expect(warnings).toMatchObject([{ reason: expect.stringContaining('one photo') }]);
});

it.each([
  [
    "aren't inside this file",
    buildPointPlacemark(buildDescription('https://example.com/100%.jpg')),
  ],
  ['other items share', buildPointPlacemark(buildDescription('files/bed.png')).repeat(2)],
  [
    'Only markers have photos',
    `<Placemark>${buildDescription('files/bed.png')}<LineString><coordinates>1,1 2,2</coordinates></LineString></Placemark>`,
  ],
])('leaves out a photo with the warning "%s"', (expectedText, content) => {
  const { photos, warnings } = parseKmz(content);

  expect(photos).toEqual([]);
  expect(warnings[0]).toMatchObject({
    subject: 'Wallow',
    reason: expect.stringContaining(expectedText),
  });
});

it('excludes the photo of a marker that the account already has', () => {
  const result = parseKmz(buildPointPlacemark(buildDescription('files/bed.png')));

  expect(excludeExistingRecords(result, () => true).photos).toEqual([]);
});
