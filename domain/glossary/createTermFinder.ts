import { escapeRegExp } from 'es-toolkit';
import { JAPANESE_CHARACTERS } from './japaneseScript';
import type { GlossaryEntry } from './types';

/** Latin and Cyrillic letters, as the content of a character class. */
const LETTERS = 'a-z\\u00c0-\\u024f\\u0400-\\u04ff';
const JAPANESE_TEXT = new RegExp(`[${JAPANESE_CHARACTERS}]`);

/** Includes the typographic quotes that phone keyboards substitute. */
const QUOTES = /["“”„«»「」]/g;

export interface TermMatch {
  slug: string;
  startIndex: number;
  endIndex: number;
}

export type TermFinder = (text: string) => TermMatch[];

interface Keyword {
  slug: string;
  /** Lowercase, without quotes. */
  text: string;
  isWholeWord: boolean;
}

function parseKeywords({ slug, keywords }: GlossaryEntry): Keyword[] {
  return keywords
    .split(/[,、，]/)
    .map(source => {
      const unquoted = source.replace(QUOTES, '');
      return {
        slug,
        text: unquoted.trim().toLowerCase(),
        isWholeWord: unquoted !== source,
      };
    })
    .filter(({ text }) => text !== '');
}

function createKeywordPattern({ text, isWholeWord }: Keyword): string {
  const wordStart = JAPANESE_TEXT.test(text) ? '' : `(?<![0-9${LETTERS}])`;
  const wordEnd = isWholeWord ? `(?![${LETTERS}])` : '';
  return wordStart + escapeRegExp(text) + wordEnd;
}

/**
 * Returns a function that finds the first mention of each entry in a text. A mention starts with
 * a keyword and runs to the end of the word, which covers inflected forms. The longest keyword wins.
 */
export function createTermFinder(
  entries: readonly GlossaryEntry[],
): TermFinder {
  const keywords = entries
    .flatMap(parseKeywords)
    .sort((first, second) => second.text.length - first.text.length);
  const slugsByKeyword = new Map(
    keywords.map(({ text, slug }) => [text, slug]),
  );
  const pattern = new RegExp(
    `(${keywords.map(createKeywordPattern).join('|')})[${LETTERS}]*`,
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

/**
 * Returns a finder for the mentions of `entry` alone, fast enough for a whole catalog. `findTerms`
 * confirms each candidate, because another entry's longer keyword wins: "grinder" is not "grind".
 */
export function narrowTermFinder(
  findTerms: TermFinder,
  entry: GlossaryEntry,
): TermFinder {
  const findCandidates = createTermFinder([entry]);
  return text =>
    findCandidates(text).length > 0
      ? findTerms(text).filter(({ slug }) => slug === entry.slug)
      : [];
}
