import MiniSearch from 'minisearch';
import { normalizeSearchText } from '../shared/normalizeSearchText';
import { convertToKatakana, JAPANESE_CHARACTERS } from './japaneseScript';
import type { GlossaryEntry } from './types';

const JAPANESE_RUN = new RegExp(`[${JAPANESE_CHARACTERS}]+`, 'g');
const SEPARATORS = new RegExp(
  `[^a-z0-9\\u0400-\\u04ff${JAPANESE_CHARACTERS}]+`,
);

function listBigrams(run: string): string[] {
  return Array.from({ length: Math.max(1, run.length - 1) }, (_item, index) =>
    run.slice(index, index + 2),
  );
}

/** Splits text into words, and Japanese text into overlapping character pairs. */
function tokenizeText(text: string): string[] {
  return convertToKatakana(normalizeSearchText(text))
    .replace(JAPANESE_RUN, run => ` ${listBigrams(run).join(' ')} `)
    .split(SEPARATORS);
}

/** Two swapped letters are an edit distance of 2. */
function getMaxEditDistance(term: string): number {
  return Math.min(2, Math.max(0, term.length - 3));
}

/** Indexes `entries`. The returned function lists the matches of a query, best first. */
export function createGlossarySearch(
  entries: readonly GlossaryEntry[],
): (query: string) => GlossaryEntry[] {
  const entriesBySlug = new Map(entries.map(entry => [entry.slug, entry]));
  const index = new MiniSearch<GlossaryEntry>({
    idField: 'slug',
    fields: ['title', 'keywords', 'body'],
    tokenize: tokenizeText,
    searchOptions: {
      boost: { title: 8, keywords: 4 },
      prefix: true,
      combineWith: 'AND',
    },
  });
  index.addAll(entries);

  return query => {
    const exactResults = index.search(query);
    const results =
      exactResults.length > 0
        ? exactResults
        : index.search(query, { fuzzy: getMaxEditDistance, combineWith: 'OR' });
    return results.flatMap(result => entriesBySlug.get(result.id) ?? []);
  };
}
