import { expandAbbreviation, splitWords } from './words';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
/** One edit turns a shorter word, or a number, into too many unrelated ones. */
const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,20}$/;

export interface QueryTerm {
  /** The word as typed and, for an abbreviation, spelled out. Each also matches as a prefix. */
  spellings: string[];
  /** Every string that is one typo away from the word. Each matches only a whole word. */
  corrections: Set<string>;
}

/** Returns one term for each word of `query`, longest first. A name must match every term. */
export function parseQuery(query: string): QueryTerm[] {
  return splitWords(query)
    .sort((left, right) => right.length - left.length)
    .map((word) => ({
      spellings: [...new Set([word, expandAbbreviation(word)])],
      corrections: CORRECTABLE_WORD_PATTERN.test(word) ? listSingleEdits(word) : new Set(),
    }));
}

/** Returns the results of one deletion, transposition, substitution or insertion in `word`. */
function listSingleEdits(word: string): Set<string> {
  const edits = new Set<string>();
  for (let index = 0; index <= word.length; index++) {
    const prefix = word.slice(0, index);
    const suffix = word.slice(index);
    edits.add(prefix + suffix.slice(1));
    edits.add(prefix + suffix.charAt(1) + suffix.charAt(0) + suffix.slice(2));
    for (const letter of ALPHABET) {
      edits.add(prefix + letter + suffix.slice(1));
      edits.add(prefix + letter + suffix);
    }
  }
  edits.delete(word);
  return edits;
}

/** Splits "Bear Creek, Park County" at the first comma, into a name and a county or region. */
export function splitPlaceQuery(query: string): { name: string; area: string } {
  const [name = '', ...areaParts] = query.split(',');
  return { name, area: areaParts.join(' ') };
}
