import { open, stat } from 'node:fs/promises';
import { addErrorContext } from '../../errorContext';
import {
  INDICATOR_SECTION_LENGTH,
  type MessageHeader,
  parseMessageHeader,
  parseMessageLength,
} from './messageHeader';

export interface MessageLocation {
  header: MessageHeader;
  filePath: string;
  offset: number;
  length: number;
}

/** Validates every message of the file, and returns those that hold a stored parameter. */
export async function scanGribFile(filePath: string): Promise<MessageLocation[]> {
  const { size } = await stat(filePath);
  const locations: MessageLocation[] = [];
  let offset = 0;
  try {
    while (offset < size) {
      const indicatorSection = await readFileRange(filePath, offset, INDICATOR_SECTION_LENGTH);
      const length = Math.min(parseMessageLength(indicatorSection), size - offset);
      const header = parseMessageHeader(await readFileRange(filePath, offset, length));
      if (header) locations.push({ header, filePath, offset, length });
      offset += length;
    }
  } catch (error) {
    throw addErrorContext(`${filePath}, message at byte ${offset}`, error);
  }
  if (locations.length === 0) throw new Error(`${filePath} holds no supported weather parameter`);
  return locations;
}

/** Returns fewer than `length` bytes at the end of the file. */
export async function readFileRange(
  filePath: string,
  offset: number,
  length: number,
): Promise<Buffer> {
  const file = await open(filePath);
  try {
    const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, offset);
    return buffer.subarray(0, bytesRead);
  } finally {
    await file.close();
  }
}
