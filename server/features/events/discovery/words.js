import { sql } from 'kysely';
import { searchWords } from '../../../../rules/search.js';

// C++, F#: the search key has the letter alone.
const LETTER_WITH_SIGNS = /(?<![\p{L}\p{N}])[a-z](\+\+|#)/gu;
const ENDS_IN_LONE_LETTER = /(^|\s)[\p{L}\p{N}]$/u;

/** SQL that holds for the events whose title, city and tags have these words. */
export function holdsWords(query) {
  const words = searchWords(query);
  if (words.length === 0) return sql`false`;
  // Nearly every event has an r and a b, so "R&B" asks for them as words. A
  // letter at the end may only be the start of a word that is being typed.
  const finished = ENDS_IN_LONE_LETTER.test(query) ? words.slice(0, -1) : words;
  const letters = finished.filter(word => word.length === 1);
  const signed = query.toLowerCase().match(LETTER_WITH_SIGNS) ?? [];
  // None of these holds a wildcard of LIKE.
  const holds = (text, parts) =>
    [...new Set(parts)].map(part => sql`${text} like ${`%${part}%`}`);
  return sql.join(
    [
      // The longest is likely the rarest, and rules a row out soonest.
      ...holds(
        sql`"searchKey"`,
        [...words].sort((a, b) => b.length - a.length),
      ),
      ...holds(
        sql`(' ' || "searchKey" || ' ')`,
        letters.map(letter => ` ${letter} `),
      ),
      ...holds(sql`lower(title || ' ' || cast(tags as text))`, signed),
    ],
    sql` and `,
  );
}
