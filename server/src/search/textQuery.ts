import type { QueryTerm } from '@sidehill/core/search';
import type { Database } from '@sidehill/db/connection';
import { placeWords } from '@sidehill/db/schema/places';
import { like, or, sql } from 'drizzle-orm';

/** The longest words select the candidates well enough, and ranking checks the rest. */
const MAX_TERM_COUNT = 4;
const MAX_COMPLETION_COUNT = 30;

/**
 * Returns a `tsquery` such as `('baer' | 'bear') & ('cr':*)`. A word holds only letters and
 * digits, so it needs no escaping there or in a LIKE pattern.
 */
export async function buildTextQuery(database: Database, terms: QueryTerm[]): Promise<string> {
  const clauses = await Promise.all(
    terms.slice(0, MAX_TERM_COUNT).map((term) => listAlternatives(database, term)),
  );
  return clauses.map((alternatives) => `(${alternatives.join(' | ')})`).join(' & ');
}

/**
 * Lists the known words that match `term`. The index can skip through the rows of a listed word but
 * must read every row of a prefix, so only a term with many completions remains a prefix.
 */
async function listAlternatives(
  database: Database,
  { spellings, corrections }: QueryTerm,
): Promise<string[]> {
  const completions = database
    .select()
    .from(placeWords)
    .where(or(...spellings.map((spelling) => like(placeWords.word, `${spelling}%`))))
    .limit(MAX_COMPLETION_COUNT);
  const rows = await database
    .select()
    .from(placeWords)
    .where(sql`${placeWords.word} = any(${sql.param([...corrections])})`)
    .union(completions);

  const words = rows.map(({ word }) => word);
  const completionCount = words.filter((word) =>
    spellings.some((spelling) => word.startsWith(spelling)),
  ).length;
  const suffix = completionCount < MAX_COMPLETION_COUNT ? '' : ':*';
  return [
    ...spellings.map((spelling) => `'${spelling}'${suffix}`),
    ...words.map((word) => `'${word}'`),
  ];
}
