import { expandAbbreviation, splitWords } from './words';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
/** One edit turns a shorter word, or a number, into too many unrelated ones. */
const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,20}$/;

export interface QueryTerm {
  word: string;
  /** Whether `word` was typed as two words. */
  isJoined: boolean;
  /** The word as typed and, for an abbreviation, spelled out. Each also matches as a prefix. */
  spellings: string[];
  /** Every string that is one typo away from the word. Each matches only a whole word. */
  corrections: Set<string>;
}

/**
 * Returns the variants of `query`: its words as typed, then with each adjacent pair joined, as in
 * "beartooth" for "bear tooth". A name must match every term of one variant. Terms are longest first.
 */
export function parseQuery(query: string): QueryTerm[][] {
  const terms = splitWords(query).map(createTerm);
  if (terms.length === 0) return [];
  const joinedVariants = terms.slice(1).map((_, index) => joinTerms(terms, index));
  return [terms, ...joinedVariants].map((variant) =>
    variant.sort((left, right) => right.word.length - left.word.length),
  );
}

function createTerm(word: string): QueryTerm {
  return {
    word,
    isJoined: false,
    spellings: [...new Set([word, expandAbbreviation(word)])],
    corrections: CORRECTABLE_WORD_PATTERN.test(word) ? listSingleEdits(word) : new Set(),
  };
}

/** Replaces the terms at `index` and `index + 1` with one term, which allows no further typo. */
function joinTerms(terms: QueryTerm[], index: number): QueryTerm[] {
  const word = terms[index]!.word + terms[index + 1]!.word;
  const joinedTerm = { word, isJoined: true, spellings: [word], corrections: new Set<string>() };
  return [...terms.slice(0, index), joinedTerm, ...terms.slice(index + 2)];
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
