import {
  encodeGeographicGrid,
  encodeLambertGrid,
  encodeMessage,
  type GribFieldName,
  packValues,
} from '@sidehill/dev/testing/gribEncoder';

/** Small grids around 45° N, 110° W, with each model's generating process identifier. */
export const TEST_MODELS = {
  gfs: {
    processId: 96,
    grid: encodeGeographicGrid({
      west: -114,
      north: 48,
      spacingDeg: 0.25,
      columnCount: 33,
      rowCount: 25,
    }),
  },
  hrrr: { processId: 83, grid: encodeLambertGrid(44.7, -110.3, 24) },
};

export interface MessageOptions {
  processId: number;
  grid: Buffer;
  issuedAt: string;
  forecastHour?: number;
  packingTemplate?: number;
}

/** A value in GRIB units: a constant, or a function of the node's index in scanning order. */
export type FieldValues = Partial<Record<GribFieldName, number | ((nodeIndex: number) => number)>>;

/** Returns one message for each entry of `fields`, in order. */
export function createMessages(options: MessageOptions, fields: FieldValues): Buffer[] {
  const { processId, grid, forecastHour = 0, packingTemplate } = options;
  const issuedAt = new Date(options.issuedAt);
  const nodeCount = grid.readUInt32BE(6);
  return Object.entries(fields).map(([name, value]) => {
    const values = Float32Array.from({ length: nodeCount }, (_, nodeIndex) =>
      typeof value === 'number' ? value : value(nodeIndex),
    );
    const product = { processId, issuedAt, forecastHour, name: name as GribFieldName };
    return encodeMessage(product, grid, packValues(values, packingTemplate));
  });
}

export function createWindFields(uMps: number, vMps: number): FieldValues {
  return { 'UGRD:10 m above ground': uMps, 'VGRD:10 m above ground': vMps };
}
