import { normalizeSearchText } from '../shared/normalizeSearchText';

const WORD_SEPARATORS =
  /[\s!-/:-@[-`{-~\u00a1-\u00bf\u2010-\u2027\u3001-\u3003\u30fb]+/;
/** Kana and kanji are written without spaces, so each character counts as a word. */
const UNSPACED_CHARACTERS = /[\u3040-\u30ff\u4e00-\u9fff]/g;

/** Returns the folded words of a venue's or city's name, without punctuation. */
export function splitNameWords(name: string): string[] {
  return normalizeSearchText(name)
    .replace(/'/g, '')
    .replace(UNSPACED_CHARACTERS, ' $& ')
    .split(WORD_SEPARATORS)
    .filter(word => word !== '');
}

/** Returns the same key for `Saint-Étienne` and `saint etienne`. */
export function computeNameKey(name: string): string {
  return splitNameWords(name).join('');
}
