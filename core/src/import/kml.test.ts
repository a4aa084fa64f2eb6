import { describe, expect, it } from 'vitest';
import { buildPointPlacemark, parseKml } from './__tests__/documents';

const OUTER_BOUNDARY =
  '<outerBoundaryIs><LinearRing><coordinates>0,0 4,0 4,4 0,4 0,0</coordinates></LinearRing></outerBoundaryIs>';
const INNER_BOUNDARY =
  '<innerBoundaryIs><LinearRing><coordinates>1,1 2,1 2,2 1,1</coordinates></LinearRing></innerBoundaryIs>';

function parsePointPlacemark(content: string) {
  return parseKml(buildPointPlacemark(content)).markers[0]!;
}

describe('geometry', () => {
  it('keeps the holes of a polygon', () => {
    const { shapes } = parseKml(
      `<Placemark><Polygon>${OUTER_BOUNDARY}${INNER_BOUNDARY}</Polygon></Placemark>`,
    );

    expect(shapes).toMatchObject([
      {
        type: 'polygon',
        holes: [
          [
            [1, 1],
            [2, 1],
            [2, 2],
          ],
        ],
      },
    ]);
  });

  it('makes a shape of each part of a MultiGeometry, and no marker of its label point', () => {
    const polygon = `<Polygon>${OUTER_BOUNDARY}</Polygon>`;

    const { markers, shapes } = parseKml(`<Placemark><name>Unit 12</name>
      <MultiGeometry><Point><coordinates>2,2</coordinates></Point>${polygon}${polygon}</MultiGeometry>
    </Placemark>`);

    expect(shapes).toMatchObject([{ name: 'Unit 12' }, { name: 'Unit 12' }]);
    expect(markers).toEqual([]);
  });

  it('reads tuples with spaces around their commas', () => {
    const { shapes } = parseKml(
      '<Placemark><LineString><coordinates>\n\t-110, 45, 0\n\t-111 ,46\n</coordinates></LineString></Placemark>',
    );

    expect(shapes[0]!.coords).toEqual([
      [-110, 45],
      [-111, 46],
    ]);
  });

  it('does not guess a position that has decimal commas', () => {
    const placemark =
      '<Placemark><Point><coordinates>-110,2,45,1</coordinates></Point></Placemark>';

    expect(() => parseKml(placemark)).toThrow('It has no valid coordinates.');
  });

  it('pairs the times and positions of a gx:MultiTrack, past an empty gx:coord', () => {
    const { tracks } = parseKml(`<Placemark><gx:MultiTrack>
      <gx:Track>
        <when>2024-10-12T06:00:00Z</when><when>2024-10-12T06:01:00Z</when>
        <gx:coord/><gx:coord>-110 45 2000</gx:coord>
      </gx:Track>
      <gx:Track><when>2024-10-12T07:00:00Z</when><gx:coord>-111 46</gx:coord></gx:Track>
    </gx:MultiTrack></Placemark>`);

    expect(tracks[0]!.points).toMatchObject([
      { segmentIndex: 0, lon: -110, lat: 45, altM: 2000, t: '2024-10-12T06:01:00.000Z' },
      { segmentIndex: 1, lon: -111, lat: 46, altM: null, t: '2024-10-12T07:00:00.000Z' },
    ]);
  });

  it('counts a placemark without coordinates as skipped', () => {
    const { markers, warnings } = parseKml(
      `${buildPointPlacemark()}<Placemark><name>Address only</name></Placemark>`,
    );

    expect(markers).toHaveLength(1);
    expect(warnings).toMatchObject([{ kind: 'skipped', subject: 'Address only' }]);
  });
});

describe('styles', () => {
  it('reads an aabbggrr colour through a StyleMap that follows its placemark', () => {
    const { markers } = parseKml(`${buildPointPlacemark('<styleUrl>#map</styleUrl>')}
      <StyleMap id="map">
        <Pair><key>highlight</key><styleUrl>#other</styleUrl></Pair>
        <Pair><key>normal</key><styleUrl>#style</styleUrl></Pair>
      </StyleMap>
      <Style id="style"><IconStyle><color>ffff0000</color></IconStyle></Style>`);

    expect(markers[0]!.color).toBe('blue');
  });

  it("takes the colour of Google Earth's stock pushpin", () => {
    const marker = parsePointPlacemark(
      '<Style><IconStyle><Icon><href>kml/pushpin/ylw-pushpin.png</href></Icon></IconStyle></Style>',
    );

    expect(marker.color).toBe('yellow');
  });

  it('ignores a StyleMap that refers to itself', () => {
    const { markers } =
      parseKml(`<StyleMap id="a"><Pair><key>normal</key><styleUrl>#a</styleUrl></Pair></StyleMap>
      ${buildPointPlacemark('<styleUrl>#a</styleUrl>')}`);

    expect(markers[0]!.color).toBe('orange');
  });
});

describe('notes', () => {
  it.each([
    ['plain text', 'Buck <Big Eight>\nAT&T &amp; more', 'Buck <Big Eight>\nAT&T & more'],
    ['line breaks', 'One<br>Two\n<b>bulls</b>', 'One\nTwo bulls'],
    ['a table', '<style>td{}</style><table><tr><td>Unit</td><td>12</td></tr></table>', 'Unit 12'],
  ])('are the visible text of a description with %s', (_, description, expected) => {
    expect(parsePointPlacemark(`<description><![CDATA[${description}]]></description>`).notes).toBe(
      expected,
    );
  });

  it('keep the text inside unescaped HTML', () => {
    const marker = parsePointPlacemark('<description>Two <b>big</b> rubs<br>Fresh</description>');

    expect(marker.notes).toBe('Two big rubs\nFresh');
  });

  it('add the attributes that the description lacks', () => {
    const marker = parsePointPlacemark(`<description>Unit 12</description><ExtendedData>
      <Data name="unit"><value>12</value></Data>
      <Data name="gate code"><value>4471</value></Data>
    </ExtendedData>`);

    expect(marker.notes).toBe('Unit 12\ngate code: 4471');
  });

  it("end with the path of the placemark's Folder", () => {
    const placemark = buildPointPlacemark('<description>Fresh rubs</description>');

    const { markers } = parseKml(
      `<Folder><name>Elk 2024</name><Folder>${placemark}<name>Stands</name></Folder></Folder>`,
    );

    expect(markers[0]!.notes).toBe('Fresh rubs\nFolder: Elk 2024 / Stands');
  });

  it('list the attributes of a placemark that has no description', () => {
    const marker = parsePointPlacemark(
      '<ExtendedData><SchemaData><SimpleData name="unit">12</SimpleData></SchemaData></ExtendedData>',
    );

    expect(marker.notes).toBe('unit: 12');
  });
});

it("reads onX's notes, icon and colour from ExtendedData", () => {
  const marker = parsePointPlacemark(`<ExtendedData>
    <Data name="notes"><value>Fresh</value></Data>
    <Data name="color"><value>rgba(8, 122, 255, 1)</value></Data>
    <Data name="icon"><value>Rub</value></Data>
  </ExtendedData>`);

  expect(marker).toMatchObject({ notes: 'Fresh', color: 'blue', icon: 'rub' });
});

it.each([
  ['1,1,2140 2,2,2150', [{ reason: expect.stringContaining('no elevations') }]],
  ['1,1,0 2,2,0', []],
])('warns of lost elevations only if the line %s has any', (coordinates, expected) => {
  const { warnings } = parseKml(
    `<Placemark><LineString><coordinates>${coordinates}</coordinates></LineString></Placemark>`,
  );

  expect(warnings).toMatchObject(expected);
});
