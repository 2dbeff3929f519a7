import { normalizeSearchText } from './normalizeSearchText';

/** Returns the normalized words of `text`. */
export function splitWords(text: string, separators = /\s/): string[] {
  return normalizeSearchText(text).split(separators).filter(Boolean);
}

/** Slices by code point, because Firestore rejects a lone surrogate. */
export function listPrefixes(word: string, maxLength: number): string[] {
  const characters = [...word].slice(0, maxLength);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}
