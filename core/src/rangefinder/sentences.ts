/** What the two ASCII protocols share: a start character, decimal fields, an XOR checksum and CR. */
import type { Decoder, DecoderEvent } from './types';

const MAX_SENTENCE_LENGTH = 256;

export function createSentenceDecoder(
  startCharacter: string,
  decodeSentence: (sentence: string) => DecoderEvent[],
): Decoder {
  let incompleteLine = '';

  return {
    decodeChunk(chunk) {
      const lines = (incompleteLine + new TextDecoder().decode(chunk)).split('\r');
      incompleteLine = lines.pop()!.slice(-MAX_SENTENCE_LENGTH);
      // Text before the last start character is a truncated sentence or a line feed.
      return lines
        .filter((line) => line.includes(startCharacter))
        .flatMap((line) => decodeSentence(line.slice(line.lastIndexOf(startCharacter))));
    },
    handleTimeout() {
      incompleteLine = '';
      return [];
    },
  };
}

export function calculateXorChecksum(text: string): number {
  return [...text].reduce((checksum, character) => checksum ^ character.charCodeAt(0), 0);
}

/** Returns NaN unless `field` is a decimal number. `Number` alone reads an empty field as 0. */
export function parseDecimalField(field = ''): number {
  return /^[+-]?\d+(\.\d+)?$/.test(field) ? Number(field) : NaN;
}
