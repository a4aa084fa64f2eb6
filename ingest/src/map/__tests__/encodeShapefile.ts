import { calculatePathBounds, type LonLat } from '@sidehill/core/geodesy';

const POLYGON_SHAPE_TYPE = 5;
const WGS84_WKT =
  'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';

/** The offsets are those of the ESRI Shapefile Technical Description. */
function encodeShp(rings: LonLat[][]): Buffer {
  const points = rings.flat();
  const pointsOffset = 152 + 4 * rings.length;
  const bytes = Buffer.alloc(pointsOffset + 16 * points.length);
  bytes.writeInt32BE(9994, 0);
  bytes.writeInt32BE(bytes.length / 2, 24);
  bytes.writeInt32LE(1000, 28);
  bytes.writeInt32LE(POLYGON_SHAPE_TYPE, 32);
  bytes.writeInt32BE(1, 100);
  bytes.writeInt32BE((bytes.length - 108) / 2, 104);
  bytes.writeInt32LE(POLYGON_SHAPE_TYPE, 108);
  calculatePathBounds(points).forEach((value, index) =>
    bytes.writeDoubleLE(value, 112 + 8 * index),
  );
  bytes.writeInt32LE(rings.length, 144);
  bytes.writeInt32LE(points.length, 148);
  rings.forEach((ring, index) => bytes.writeInt32LE(points.indexOf(ring[0]!), 152 + 4 * index));
  points.flat().forEach((value, index) => bytes.writeDoubleLE(value, pointsOffset + 8 * index));
  return bytes;
}

/** The index repeats the header, and gives the record's offset and length in 16-bit words. */
function encodeShx(shp: Buffer): Buffer {
  const bytes = Buffer.from(shp.subarray(0, 108));
  bytes.writeInt32BE(bytes.length / 2, 24);
  bytes.writeInt32BE(50, 100);
  return bytes;
}

function encodeDbf(name: string): Buffer {
  const header = Buffer.alloc(64);
  header.writeUInt8(3, 0);
  header.writeUInt32LE(1, 4);
  header.writeUInt16LE(header.length + 1, 8);
  header.writeUInt16LE(name.length + 1, 10);
  header.write('NAME', 32);
  header.write('C', 43);
  header.writeUInt8(name.length, 48);
  return Buffer.concat([header, Buffer.from(`\r ${name}`)]);
}

/** Encodes `lake.shp` and its other files: one record named Elk Lake. Outer rings are clockwise. */
export function encodeShapefile(rings: LonLat[][]) {
  const shp = encodeShp(rings);
  return {
    'lake.shp': shp,
    'lake.shx': encodeShx(shp),
    'lake.dbf': encodeDbf('Elk Lake'),
    'lake.prj': Buffer.from(WGS84_WKT),
  };
}
