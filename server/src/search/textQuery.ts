import type { QueryTerm } from '@sidehill/core/search';
import type { Database } from '@sidehill/db/connection';
import { placeWords } from '@sidehill/db/schema/places';
import { sql } from 'drizzle-orm';

/** The longest words select the candidates well enough, and ranking checks the rest. */
const MAX_TERM_COUNT = 4;
const MAX_COMPLETION_COUNT = 30;
const LAST_CHARACTER = '\u{10FFFF}';

/**
 * Returns a `tsquery` such as `('baer' | 'bear') & ('cr':*)`, or null if no name can match any of
 * `variants`. A word holds only letters and digits, so it needs no escaping.
 */
export async function buildTextQuery(
  database: Database,
  variants: QueryTerm[][],
): Promise<string | null> {
  const termLists = variants.map((terms) => terms.slice(0, MAX_TERM_COUNT));
  const knownWords = await selectKnownWords(database, [...new Set(termLists.flat())]);
  const conjunctions = termLists
    .map((terms) => terms.map((term) => listAlternatives(term, knownWords)))
    .filter((clauses) => clauses.every((alternatives) => alternatives.length > 0))
    .map((clauses) => clauses.map((alternatives) => `(${alternatives.join(' | ')})`).join(' & '));
  return conjunctions.length === 0 ? null : conjunctions.join(' | ');
}

/** Returns the corrections and the first completions of `terms` that occur in a place name. */
async function selectKnownWords(database: Database, terms: QueryTerm[]): Promise<string[]> {
  const spellings = terms.flatMap((term) => term.spellings);
  const corrections = terms.flatMap((term) => [...term.corrections]);
  // A lateral subquery with a limit probes the index. For `= any(...)` with hundreds of
  // corrections, PostgreSQL scans the whole table.
  const { rows } = await database.execute<{ word: string }>(sql`
    select word from unnest(${sql.param(corrections)}::text[]) as correction,
      lateral (select word from ${placeWords} where word = correction limit 1) as matches
    union
    select word from unnest(${sql.param(spellings)}::text[]) as prefix,
      lateral (
        select word from ${placeWords}
        where word ~>=~ prefix and word ~<~ (prefix || ${LAST_CHARACTER})
        order by word using ~<~ limit ${MAX_COMPLETION_COUNT}
      ) as completions`);
  return rows.map(({ word }) => word);
}

/**
 * The index can skip through the rows of a listed word but must read every row of a prefix, so only
 * a spelling with many completions remains a prefix.
 */
function listAlternatives({ spellings, corrections }: QueryTerm, knownWords: string[]): string[] {
  const completions = spellings.flatMap((spelling) => {
    const words = knownWords.filter((word) => word.startsWith(spelling));
    return words.length < MAX_COMPLETION_COUNT ? words.map(quoteWord) : `${quoteWord(spelling)}:*`;
  });
  return [...completions, ...knownWords.filter((word) => corrections.has(word)).map(quoteWord)];
}

function quoteWord(word: string): string {
  return `'${word}'`;
}
