/** `7E`, uint16 LE type, uint16 LE length, payload, uint16 LE CRC, `7E`, with byte stuffing. */

export const FRAME_DELIMITER = 0x7e;
const ESCAPE_BYTE = 0x7d;
const ESCAPE_MASK = 0x20;
const HEADER_LENGTH = 4;
const CRC_LENGTH = 2;
const COMMAND_LENGTH = 2;
const VALUE_LENGTH = 4;
const FRAME_TYPES = { command: 0, data: 3, nack: 5 };

export type TerrapinFrame =
  { type: 'command'; code: number } | { type: 'data'; value: number } | { type: 'nack' };

export function encodeCommand(code: number): Uint8Array {
  const content = [FRAME_TYPES.command, COMMAND_LENGTH, code].flatMap(encodeUint16);
  const escaped = [...content, ...encodeUint16(calculateCrc(content))].flatMap((byte) =>
    byte === FRAME_DELIMITER || byte === ESCAPE_BYTE ? [ESCAPE_BYTE, byte ^ ESCAPE_MASK] : [byte],
  );
  return Uint8Array.of(FRAME_DELIMITER, ...escaped, FRAME_DELIMITER);
}

/** Parses the bytes between two delimiters. Returns null for a corrupt or irrelevant frame. */
export function parseFrame(escaped: number[]): TerrapinFrame | null {
  if (escaped.at(-1) === ESCAPE_BYTE) return null;
  const bytes = escaped.flatMap((byte, index) => {
    if (byte === ESCAPE_BYTE) return [];
    return escaped[index - 1] === ESCAPE_BYTE ? [byte ^ ESCAPE_MASK] : [byte];
  });
  const crcOffset = bytes.length - CRC_LENGTH;
  const payloadLength = crcOffset - HEADER_LENGTH;
  const view = new DataView(Uint8Array.from(bytes).buffer);
  if (payloadLength < 0 || view.getUint16(2, true) !== payloadLength) return null;
  if (view.getUint16(crcOffset, true) !== calculateCrc(bytes.slice(0, crcOffset))) return null;

  const type = view.getUint16(0, true);
  if (type === FRAME_TYPES.command && payloadLength >= COMMAND_LENGTH) {
    return { type: 'command', code: view.getUint16(HEADER_LENGTH, true) };
  }
  if (type === FRAME_TYPES.data && payloadLength === VALUE_LENGTH) {
    return { type: 'data', value: view.getInt32(HEADER_LENGTH, true) };
  }
  return type === FRAME_TYPES.nack ? { type: 'nack' } : null;
}

function encodeUint16(value: number): number[] {
  return [value & 0xff, value >> 8];
}

/** CRC-16/X-25. */
function calculateCrc(bytes: number[]): number {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >> 1) ^ 0x8408 : crc >> 1;
  }
  return crc ^ 0xffff;
}
