import { zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { buildKml, buildPointPlacemark, encodeText } from './__tests__/documents';
import { excludeExistingRecords } from './duplicates';
import { parseImportFile } from './parseImportFile';
import { addPhotoMarkers } from './photoMarkers';

const RUB_BYTES = Uint8Array.of(1);
const BED_BYTES = Uint8Array.of(2);

function buildDescription(...imageUrls: string[]): string {
  const html = imageUrls.map((url) => `<img width=500 src="${url}">`).join('');
  return `<name>Wallow</name><description><![CDATA[${html}]]></description>`;
}

function parseKmz(content: string) {
  const bytes = zipSync({
    'doc.kml': encodeText(buildKml(content)),
    'files/Big rub.jpg': RUB_BYTES,
    'files/bed.png': BED_BYTES,
  });
  return addPhotoMarkers(parseImportFile(bytes));
}

it.each(['files/Big rub.jpg', './files/Big%20rub.jpg', 'files\\big rub.JPG'])(
  'gives a marker the photo that %s names',
  (imageUrl) => {
    const { markers, photos, warnings } = parseKmz(buildPointPlacemark(buildDescription(imageUrl)));

    expect(photos).toEqual([{ recordId: markers[0]!.id, bytes: RUB_BYTES }]);
    expect(warnings).toEqual([]);
  },
);

it('finds a photo in unescaped HTML', () => {
  const description = '<description><p><img src="files/Big rub.jpg"/></p></description>';

  expect(parseKmz(buildPointPlacemark(description)).photos).toMatchObject([{ bytes: RUB_BYTES }]);
});

it('gives the second photo of a placemark a marker at the same position', () => {
  const { markers, photos } = parseKmz(
    buildPointPlacemark(buildDescription('files/Big rub.jpg', 'files/bed.png')),
  );

  const { lat, lon } = markers[0]!;
  expect(markers).toMatchObject([{ name: 'Wallow' }, { name: 'Wallow (photo 2)', lat, lon }]);
  expect(photos).toEqual([
    { recordId: markers[0]!.id, bytes: RUB_BYTES },
    { recordId: markers[1]!.id, bytes: BED_BYTES },
  ]);
});

it('gives a photo marker the same id in every import', () => {
  const content = buildPointPlacemark(buildDescription('files/Big rub.jpg', 'files/bed.png'));

  expect(parseKmz(content).markers[1]!.id).toBe(parseKmz(content).markers[1]!.id);
});

it('shortens the name of a photo marker to 60 characters', () => {
  const content = buildPointPlacemark(buildDescription('files/Big rub.jpg', 'files/bed.png'));

  const { markers } = parseKmz(content.replace('Wallow', 'x'.repeat(60)));

  expect(markers[1]!.name).toBe(`${'x'.repeat(49)}… (photo 2)`);
});

it("gives a line's photo a marker at its first point", () => {
  const { markers, photos } = parseKmz(
    `<Placemark>${buildDescription('files/bed.png')}<LineString><coordinates>1,2 3,4</coordinates></LineString></Placemark>`,
  );

  expect(markers).toMatchObject([{ name: 'Wallow (photo 1)', lon: 1, lat: 2 }]);
  expect(photos).toEqual([{ recordId: markers[0]!.id, bytes: BED_BYTES }]);
});

it('imports an image that two placemarks show once, after their own', () => {
  const { markers, photos } = parseKmz(
    buildPointPlacemark(buildDescription('files/bed.png', 'files/Big rub.jpg')) +
      buildPointPlacemark(buildDescription('files/bed.png')),
  );

  expect(photos).toEqual([
    { recordId: markers[0]!.id, bytes: RUB_BYTES },
    { recordId: markers[2]!.id, bytes: BED_BYTES },
  ]);
});

it('turns a PhotoOverlay into a marker with its photo', () => {
  const { markers, photos } = parseKmz(
    '<PhotoOverlay><Icon><href>files/bed.png</href></Icon><Point><coordinates>1,2</coordinates></Point></PhotoOverlay>',
  );

  expect(photos).toEqual([{ recordId: markers[0]!.id, bytes: BED_BYTES }]);
});

it('warns of a photo on the web', () => {
  const { warnings } = parseKmz(
    buildPointPlacemark(buildDescription('https://example.com/100%.jpg')),
  );

  expect(warnings).toMatchObject([
    { subject: 'Wallow', reason: expect.stringContaining("isn't inside this file") },
  ]);
});

it('excludes the photo of a marker that the account already has', () => {
  const result = parseKmz(buildPointPlacemark(buildDescription('files/bed.png')));

  expect(excludeExistingRecords(result, () => true).photos).toEqual([]);
});
