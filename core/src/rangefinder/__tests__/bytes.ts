export function parseHex(hex: string): Uint8Array {
  return Uint8Array.from(hex.split(' '), (pair) => parseInt(pair, 16));
}

export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}
