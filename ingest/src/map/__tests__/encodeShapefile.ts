import { calculatePathBounds, type LonLat } from '@sidehill/core/geodesy';

const POLYGON_SHAPE_TYPE = 5;
const WGS84_WKT =
  'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';

/** The offsets are those of the ESRI Shapefile Technical Description. */
function encodeShp(ring: LonLat[]): Buffer {
  const bytes = Buffer.alloc(156 + 16 * ring.length);
  bytes.writeInt32BE(9994, 0);
  bytes.writeInt32BE(bytes.length / 2, 24);
  bytes.writeInt32LE(1000, 28);
  bytes.writeInt32LE(POLYGON_SHAPE_TYPE, 32);
  bytes.writeInt32BE(1, 100);
  bytes.writeInt32BE((bytes.length - 108) / 2, 104);
  bytes.writeInt32LE(POLYGON_SHAPE_TYPE, 108);
  calculatePathBounds(ring).forEach((value, index) => bytes.writeDoubleLE(value, 112 + 8 * index));
  bytes.writeInt32LE(1, 144);
  bytes.writeInt32LE(ring.length, 148);
  ring.flat().forEach((value, index) => bytes.writeDoubleLE(value, 156 + 8 * index));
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

/** Encodes one polygon, with a clockwise `ring` and the attribute NAME. */
export function encodeShapefile(ring: LonLat[], name: string) {
  return { shp: encodeShp(ring), dbf: encodeDbf(name), prj: Buffer.from(WGS84_WKT) };
}
