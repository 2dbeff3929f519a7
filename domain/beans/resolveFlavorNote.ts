import { windowed } from 'es-toolkit';
import { normalizeSearchText } from '../shared/normalizeSearchText';
import { FLAVOR_NOTES, type FlavorNote } from './flavorNotes';
import { FLAVOR_NOTE_SYNONYMS } from './flavorNoteSynonyms';

const MAX_NAME_WORD_COUNT = 3;
const NEGATIONS = new Set(['no', 'not', 'without']);

/** Notes that yield to any other in a phrase: "raspberry jam" is raspberry. */
const GENERIC_NOTES = new Set<FlavorNote>([
  'berries',
  'jam',
  'citrus',
  'ripeFruit',
  'blackTea',
  'floral',
  'caneSugar',
  'cream',
  'butter',
  'custard',
  'biscuit',
  'candy',
  'syrup',
  'nuts',
  'spices',
]);

/** Maps the singular and the plural of an English noun to the same stem. */
function stemWord(word: string): string {
  return word.replace(/(ies|ie|y)$/, 'i').replace(/(es|e|s)$/, '');
}

function splitEnglishWords(text: string): string[] {
  return normalizeSearchText(text.replace(/['’]/g, '')).match(/[a-z]+/g) ?? [];
}

/** Joins without a separator, so "black currant" equals "blackcurrant". */
function buildLookupKey(words: string[]): string {
  return stemWord(words.join(''));
}

const NOTE_BY_LOOKUP_KEY = new Map(
  FLAVOR_NOTES.flatMap(note =>
    [note, ...(FLAVOR_NOTE_SYNONYMS[note] ?? [])].map(
      name => [buildLookupKey(splitEnglishWords(name)), note] as const,
    ),
  ),
);

/**
 * Returns the note that one English tasting note names, or `undefined`.
 * The longest known name in `text` wins; among equals the last one does,
 * because it is the head noun ("caramel apple" is apple).
 */
export function resolveFlavorNote(text: string): FlavorNote | undefined {
  const words = splitEnglishWords(text);
  if (words.some(word => NEGATIONS.has(word))) {
    return undefined;
  }
  for (let wordCount = MAX_NAME_WORD_COUNT; wordCount >= 1; wordCount--) {
    const candidates = windowed(words, wordCount).flatMap(
      phrase => NOTE_BY_LOOKUP_KEY.get(buildLookupKey(phrase)) ?? [],
    );
    const specificNotes = candidates.filter(note => !GENERIC_NOTES.has(note));
    const note = specificNotes.at(-1) ?? candidates[0];
    if (note) {
      return note;
    }
  }
  return undefined;
}
