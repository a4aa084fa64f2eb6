import type { BoundingBox } from '@sidehill/core/geodesy';
import type { ForecastFields } from '@sidehill/db/forecasts/blocks';
import type { ForecastStep } from '@sidehill/db/forecasts/runs';
import { decodeMessages, type GribMessage } from './grib/decodeMessages';
import { rotateWindToTrueNorth } from './rotateWind';

/** Decodes the messages of one forecast hour to stored units, with wind relative to true north. */
export async function decodeStep(
  forecastHour: number,
  messages: GribMessage[],
  bounds?: BoundingBox,
): Promise<ForecastStep> {
  const { grid, bands } = await decodeMessages(messages, bounds);
  const fields: ForecastFields = {};
  for (const [bandIndex, values] of bands.entries()) {
    const { variable, scale = 1, offset = 0 } = messages[bandIndex]!.header.parameter;
    for (let index = 0; index < values.length; index++) {
      values[index] = values[index]! * scale + offset;
    }
    fields[variable] = values;
  }
  if (!fields.windEastKph || !fields.windNorthKph) {
    throw new Error(`forecast hour ${forecastHour} lacks the 10 m wind (UGRD and VGRD)`);
  }
  if (messages.some(({ header }) => header.isWindGridRelative)) {
    Object.assign(fields, rotateWindToTrueNorth(grid, fields.windEastKph, fields.windNorthKph));
  }
  return { forecastHour, grid, fields };
}
