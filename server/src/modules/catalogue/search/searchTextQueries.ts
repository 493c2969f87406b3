import {
  empty,
  hasRows,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../../database/query.ts';
import type {
  SearchTerm,
  VocabularyEntry,
} from '../../../shared/searchTerms.ts';

export interface VocabularyOptions {
  includesInactive: boolean;
}

/**
 * Returns every word of the destinations, and the words of the packages that are near
 * one of `texts`. The edit distance here is only a coarse filter for `resolveSearchTerms`.
 * A text whose stem is indexed is returned as a word itself, so "camping" finds "camp".
 */
export function listVocabulary(
  database: Database,
  texts: string[],
  { includesInactive }: VocabularyOptions,
): Promise<VocabularyEntry[]> {
  return queryRows(
    database,
    sql`
      WITH typed AS MATERIALIZED (
        SELECT text, stem_word(text) AS stem FROM unnest(${texts}::text[]) AS text
      ), near_words AS (
        SELECT text AS word, stem AS lexeme FROM typed
        UNION
        SELECT word, lexeme
        FROM typed JOIN search_vocabulary ON get_initial(word) = get_initial(text)
        WHERE starts_with(word, text) OR starts_with(text, word)
          OR levenshtein_less_equal(word, left(text, 40), 3) <= least(1 + length(text) / 4, 3)
      )
      SELECT word, lexeme, 'text' AS source
      FROM near_words, LATERAL (
        SELECT FROM package_lexemes JOIN packages ON packages.id = package_id
        WHERE package_lexemes.lexeme = near_words.lexeme AND (active OR ${includesInactive})
        LIMIT 1
      ) AS first_use
      UNION ALL
      SELECT spelling, lexeme, source
      FROM destination_vocabulary LEFT JOIN typed USING (stem),
        unnest(array_remove(ARRAY[word, text], NULL)) AS spelling`,
  );
}

/** Keeps the `packages` that satisfy every term, and adds `text_match.rank`. */
export function buildTextMatchJoin(terms: SearchTerm[]): Sql {
  if (terms.length === 0) return empty;
  const rows = terms.flatMap(({ lexemes }, termIndex) =>
    lexemes.map((lexeme) => ({ ...lexeme, termIndex })),
  );
  return sql`
    JOIN (
      SELECT package_id, round(sum(rank) * 10)::bigint AS rank
      FROM (
        SELECT package_id, max(weight * score) AS rank
        FROM unnest(
          ${rows.map(({ termIndex }) => termIndex)}::integer[],
          ${rows.map(({ lexeme }) => lexeme)}::text[],
          ${rows.map(({ score }) => score)}::float[]
        ) AS terms (term_index, lexeme, score)
        JOIN package_lexemes USING (lexeme)
        GROUP BY package_id, term_index
      ) AS term_ranks
      GROUP BY package_id HAVING count(*) = ${terms.length}
    ) AS text_match ON text_match.package_id = packages.id`;
}

export function buildTermCondition({ lexemes }: SearchTerm): Sql {
  if (lexemes.length === 0) return sql`false`;
  return sql`
    packages.id IN (
      SELECT package_id FROM package_lexemes
      WHERE lexeme = ANY (${lexemes.map(({ lexeme }) => lexeme)})
    )`;
}

export function hasActiveTitle(
  database: Database,
  title: string,
): Promise<boolean> {
  return hasRows(
    database,
    sql`SELECT FROM packages WHERE active AND lower(title) = lower(${title}) LIMIT 1`,
  );
}
