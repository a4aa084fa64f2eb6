import { zipSync } from 'fflate';
import sharp from 'sharp';

/** One waypoint, one track, and a waypoint that cannot be imported. */
export const SAMPLE_GPX = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">
  <wpt lat="45.001" lon="-110.001"><name>Peña &amp; spring</name></wpt>
  <wpt lat="95" lon="-110"><name>Off the globe</name></wpt>
  <trk><name>Pack out</name><trkseg>
    <trkpt lat="45" lon="-110"/><trkpt lat="45.01" lon="-110"/>
  </trkseg></trk>
</gpx>`;

export const ROUTE_GPX = `<gpx><rte>
  <rtept lat="45" lon="-110"><ele>2140</ele></rtept>
  <rtept lat="45.01" lon="-110"><ele>2150</ele></rtept>
</rte></gpx>`;

/** Returns a KMZ archive with one placemark, which shows a square photo. */
export async function buildPhotoKmz(photoSizePx: number): Promise<Uint8Array> {
  const kml = `<kml><Placemark>
    <description><![CDATA[<img src="files/rub.png">]]></description>
    <Point><coordinates>-110,45</coordinates></Point>
  </Placemark></kml>`;
  const create = {
    width: photoSizePx,
    height: photoSizePx,
    channels: 3,
    background: 'olive',
  } as const;
  return zipSync({
    'doc.kml': Buffer.from(kml),
    'files/rub.png': await sharp({ create }).png().toBuffer(),
  });
}
