const ABBREVIATIONS = new Map(
  Object.entries({
    ck: 'creek',
    cr: 'creek',
    crk: 'creek',
    cyn: 'canyon',
    e: 'east',
    fk: 'fork',
    ft: 'fort',
    lk: 'lake',
    mt: 'mount',
    mtn: 'mountain',
    mtns: 'mountains',
    mts: 'mountains',
    n: 'north',
    pk: 'peak',
    pt: 'point',
    s: 'south',
    st: 'saint',
    w: 'west',
  }),
);

/** The Latin letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** Splits `text` into lower-case words with no accents, apostrophes or punctuation. */
export function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'‘’ʻʼ`]/gu, '')
    .replace(/[^ -~]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '');
}

export function expandAbbreviation(word: string): string {
  return ABBREVIATIONS.get(word) ?? word;
}

/** Returns the words by which a name is indexed. After a change here, import the places again. */
export function splitNameWords(name: string): string[] {
  return splitWords(name).map(expandAbbreviation);
}
