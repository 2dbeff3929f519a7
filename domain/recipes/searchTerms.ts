import { maxBy, uniq } from 'es-toolkit';
import { listPrefixes, splitWords } from '../shared/textSearch';
import type { Recipe } from './types';

const MIN_TERM_LENGTH = 2;
const MAX_TERM_LENGTH = 8;
const WORD_SEPARATORS = /[\s\-–—/,.:;!?()"“”„&+・、。]+/;

export function splitSearchWords(text: string): string[] {
  return splitWords(text, WORD_SEPARATORS);
}

function listWordTerms(word: string): string[] {
  return listPrefixes(word, MAX_TERM_LENGTH).slice(MIN_TERM_LENGTH - 1);
}

/** Returns the value of `recipes.searchTerms`: the word prefixes of the title and author name. */
export function buildSearchTerms({
  title,
  authorName,
}: Pick<Recipe, 'title' | 'authorName'>): string[] {
  return uniq(
    splitSearchWords(`${title} ${authorName}`).flatMap(listWordTerms),
  );
}

/** Returns the most selective term of `searchText`, or null when every word is too short. */
export function selectSearchTerm(searchText: string): string | null {
  return (
    maxBy(
      splitSearchWords(searchText).flatMap(listWordTerms),
      term => term.length,
    ) ?? null
  );
}
