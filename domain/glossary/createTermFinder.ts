import { escapeRegExp } from 'es-toolkit';
import { JAPANESE_CHARACTERS } from './japaneseScript';
import type { GlossaryEntry } from './types';

/** Digits, Latin and Cyrillic letters. */
const WORD_CHARACTER = '[0-9a-z\\u00c0-\\u024f\\u0400-\\u04ff]';
const JAPANESE_TEXT = new RegExp(`[${JAPANESE_CHARACTERS}]`);

export interface TermMatch {
  slug: string;
  startIndex: number;
  endIndex: number;
}

export type TermFinder = (text: string) => TermMatch[];

function listKeywords({ keywords }: GlossaryEntry): string[] {
  return keywords
    .split(/[,、，]/)
    .map(keyword => keyword.trim().toLowerCase())
    .filter(keyword => keyword !== '');
}

function createKeywordPattern(keyword: string): string {
  const wordStart = JAPANESE_TEXT.test(keyword) ? '' : `(?<!${WORD_CHARACTER})`;
  return wordStart + escapeRegExp(keyword);
}

/**
 * Returns a function that finds the first mention of each entry in a text. A mention starts with
 * a keyword and runs to the end of the word, which covers inflected forms. The longest keyword wins.
 */
export function createTermFinder(
  entries: readonly GlossaryEntry[],
): TermFinder {
  const slugsByKeyword = new Map(
    entries.flatMap(entry =>
      listKeywords(entry).map(keyword => [keyword, entry.slug]),
    ),
  );
  const keywords = [...slugsByKeyword.keys()].sort(
    (first, second) => second.length - first.length,
  );
  const pattern = new RegExp(
    `(${keywords.map(createKeywordPattern).join('|')})${WORD_CHARACTER}*`,
    'gi',
  );

  return text => {
    const matches: TermMatch[] = [];
    for (const match of text.matchAll(pattern)) {
      const [mention, keyword = ''] = match;
      const slug = slugsByKeyword.get(keyword.toLowerCase());
      if (slug && !matches.some(earlierMatch => earlierMatch.slug === slug)) {
        matches.push({
          slug,
          startIndex: match.index,
          endIndex: match.index + mention.length,
        });
      }
    }
    return matches;
  };
}
