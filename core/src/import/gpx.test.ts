import { describe, expect, it } from 'vitest';
import { buildGpx, buildWaypoint, parseGpx } from './__tests__/documents';
import { parseImportFile } from './parseImportFile';

function parseWaypoint(content: string) {
  return parseGpx(buildWaypoint(content)).markers[0]!;
}

describe('a waypoint', () => {
  it('keeps its name, notes, position, elevation and time', () => {
    const marker = parseWaypoint(
      '<ele>2310.5</ele><time>2024-10-12T06:30:00-06:00</time><name> Ridge </name><cmt>North side</cmt><desc>Two bulls</desc>',
    );

    expect(marker).toMatchObject({
      name: 'Ridge',
      notes: 'Two bulls\nNorth side',
      lat: 45.1,
      lon: -110.2,
      altM: 2310.5,
      recordedAt: '2024-10-12T12:30:00.000Z',
    });
  });

  it.each([
    ['2024-10-12T06:30:00Z', '2024-10-12T06:30:00.000Z'],
    ['2024-10-12T06:30:00.250Z', '2024-10-12T06:30:00.250Z'],
    ['2024-10-12T24:00:00Z', '2024-10-13T00:00:00.000Z'],
    ['2024-13-12T06:30:00Z', null],
    ['1970-01-01T00:00:00Z', null],
  ])('reads the time %s as %s', (text, expectedTime) => {
    expect(parseWaypoint(`<time>${text}</time>`).recordedAt).toBe(expectedTime);
  });

  it('reads a time without a zone as UTC', () => {
    expect(parseWaypoint('<time>2024-10-12T06:30:00</time>').recordedAt).toBe(
      '2024-10-12T06:30:00.000Z',
    );
  });

  it('keeps markup in its name and notes as text', () => {
    const marker = parseWaypoint(
      '<name>&lt;b&gt;A &amp; B</name><desc><![CDATA[<img src=x onerror=alert(1)>]]></desc>',
    );

    expect(marker).toMatchObject({ name: '<b>A & B', notes: '<img src=x onerror=alert(1)>' });
  });

  it('takes its icon and colour from a Garmin symbol', () => {
    expect(parseWaypoint('<sym>Flag, Blue</sym>')).toMatchObject({ icon: 'flag', color: 'blue' });
  });

  it("takes its icon and colour from onX's extensions", () => {
    const marker = parseWaypoint(
      '<extensions><onx:color>rgba(139, 69, 19, 1)</onx:color><onx:icon>Tree Stand</onx:icon></extensions>',
    );

    expect(marker).toMatchObject({ icon: 'stand', color: 'brown' });
  });

  it.each([
    ['a block', 'name=A\nnotes=Line 1\n\nLine 2\nid=1\nicon=Camp', 'Line 1\n\nLine 2'],
    ['a block with empty notes', 'name=A\nnotes=\nid=1', null],
    ['a block that onX imported again', 'name=A\nnotes=name=A\nnotes=Inner\nid=1\nid=2', 'Inner'],
    ['a block with CRLF line ends', 'name=A\r\nnotes=Line 1\r\nLine 2\r\nid=1', 'Line 1\nLine 2'],
  ])("takes its notes from %s of onX's", (_, description, expected) => {
    expect(parseWaypoint(`<desc>${description}</desc>`).notes).toBe(expected);
  });

  it.each(['lat="" lon=""', 'lat="91" lon="0"', 'lat="0x10" lon="5"', 'lon="5"'])(
    'is skipped with %s',
    (attributes) => {
      const { markers, warnings } = parseGpx(
        `${buildWaypoint()}<wpt ${attributes}><name>Bad</name></wpt>`,
      );

      expect(markers).toHaveLength(1);
      expect(warnings).toEqual([
        { kind: 'skipped', subject: 'Bad', reason: 'It has no valid coordinates.' },
      ]);
    },
  );
});

describe('a route', () => {
  const points =
    '<rtept lat="0" lon="0"/><rtept lat="0" lon="1"/><rtept lat="1" lon="1"/><rtept lat="0" lon="0"/>';

  it('becomes a line', () => {
    expect(parseGpx(`<rte>${points}</rte>`).shapes).toMatchObject([
      {
        type: 'line',
        coords: [
          [0, 0],
          [1, 0],
          [1, 1],
          [0, 0],
        ],
      },
    ]);
  });

  it('lists its labelled points in its notes, except those that are waypoints too', () => {
    const { shapes } = parseGpx(`${buildWaypoint('<name>Truck</name>')}<rte><desc>Way in</desc>
      <rtept lat="45" lon="-110"><name>Truck</name></rtept>
      <rtept lat="46" lon="-110"><name>Creek crossing</name><cmt>Waders</cmt></rtept>
    </rte>`);

    expect(shapes[0]!.notes).toBe('Way in\nPoint 2: Creek crossing – Waders');
  });

  it('becomes a polygon if onX marks it as an area', () => {
    expect(parseGpx(`<rte><type>Area</type>${points}</rte>`).shapes).toMatchObject([
      {
        type: 'polygon',
        coords: [
          [0, 0],
          [1, 0],
          [1, 1],
        ],
      },
    ]);
  });
});

describe('a track', () => {
  const track = `<trk><name>Stalk</name>
    <trkseg>
      <trkpt lat="45" lon="-110"><ele>2000</ele><time>2024-10-12T06:00:00Z</time></trkpt>
      <trkpt lat="45.001" lon="-110"><ele>2010</ele><time>2024-10-12T06:01:40Z</time></trkpt>
    </trkseg>
    <trkseg/>
    <trkseg><trkpt lat="46" lon="-110"/></trkseg>
  </trk>`;

  it('keeps its segments, times and elevations', () => {
    expect(parseGpx(track).tracks[0]!.points).toMatchObject([
      { segmentIndex: 0, altM: 2000, t: '2024-10-12T06:00:00.000Z' },
      { segmentIndex: 0, altM: 2010, t: '2024-10-12T06:01:40.000Z' },
      { segmentIndex: 1, altM: null, t: null },
    ]);
  });

  it('has statistics that exclude the gap between segments', () => {
    expect(parseGpx(track).tracks[0]).toMatchObject({
      distanceM: expect.closeTo(111.2, 1),
      gainM: 10,
      movingSec: 100,
      startedAt: '2024-10-12T06:00:00.000Z',
      endedAt: '2024-10-12T06:01:40.000Z',
    });
  });

  it('loses an invalid point with a warning', () => {
    const { tracks, warnings } = parseGpx(track.replace('lat="46"', 'lat="460"'));

    expect(tracks[0]!.points).toHaveLength(2);
    expect(warnings).toMatchObject([{ kind: 'shortened', subject: 'Stalk' }]);
  });
});

it('warns of text that is invalid in the declared encoding', () => {
  const bytes = Buffer.from(buildGpx(buildWaypoint('<name>Peña</name>')), 'latin1');

  expect(parseImportFile(bytes).warnings).toMatchObject([
    { reason: expect.stringContaining('UTF-8') },
  ]);
});
