import { maxBy, uniq } from 'es-toolkit';
import { normalizeSearchText } from '../shared/normalizeSearchText';
import type { Recipe } from './types';

const MIN_TERM_LENGTH = 2;
const MAX_TERM_LENGTH = 8;
const WORD_SEPARATORS = /[\s\-–—/,.:;!?()"“”„&+・、。]+/;

export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text).split(WORD_SEPARATORS).filter(Boolean);
}

/** Slices by code point, because Firestore rejects a lone surrogate. */
function listPrefixes(word: string): string[] {
  const characters = [...word].slice(0, MAX_TERM_LENGTH);
  return characters
    .map((_, index) => characters.slice(0, index + 1).join(''))
    .slice(MIN_TERM_LENGTH - 1);
}

/** Returns the value of `recipes.searchTerms`: the word prefixes of the title and author name. */
export function buildSearchTerms({
  title,
  authorName,
}: Pick<Recipe, 'title' | 'authorName'>): string[] {
  return uniq(splitSearchWords(`${title} ${authorName}`).flatMap(listPrefixes));
}

/** Returns the most selective term of `searchText`, or null when every word is too short. */
export function selectSearchTerm(searchText: string): string | null {
  return (
    maxBy(
      splitSearchWords(searchText).flatMap(listPrefixes),
      term => term.length,
    ) ?? null
  );
}
