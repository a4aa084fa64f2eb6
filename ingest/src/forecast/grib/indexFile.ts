import { GRIB_PARAMETERS, type GribParameter } from './parameters';

/** Matches `number:offset:d=cycle:abbreviation:level:time:`. */
const RECORD_PATTERN = /^[\d.]+:(?<offset>\d+):d=\d+:(?<name>[^:]+:[^:]+):(?<time>[^:]+):/;
/** Excludes the averages and accumulations that share a parameter's name. */
const INSTANTANEOUS_TIME_PATTERN = /^(anl|\d+ hour fcst)$/;

export interface MessageRange {
  parameter: GribParameter;
  firstByte: number;
  /** Inclusive. Undefined for the last message of the file. */
  lastByte?: number;
}

/** Returns the byte ranges of the stored parameters in the text of a wgrib2 `.idx` file. */
export function parseIndexFile(text: string): MessageRange[] {
  const records = text
    .split(/[\r\n]/)
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .map(parseRecord);
  return records.flatMap(({ offset, name, time }, index) => {
    const parameter = GRIB_PARAMETERS.find(({ indexName }) => indexName === name);
    if (!parameter || !INSTANTANEOUS_TIME_PATTERN.test(time)) return [];
    const nextRecord = records[index + 1];
    return { parameter, firstByte: offset, lastByte: nextRecord && nextRecord.offset - 1 };
  });
}

function parseRecord(line: string, index: number): { offset: number; name: string; time: string } {
  const { offset, name, time } = RECORD_PATTERN.exec(line)?.groups ?? {};
  if (!offset || !name || !time) throw new Error(`record ${index + 1} is not in the .idx format`);
  return { offset: Number(offset), name, time };
}
