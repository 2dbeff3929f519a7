import { compact, uniq } from 'es-toolkit';
import type { FlavorNote } from '../beans/flavorNotes';
import { resolveFlavorNote } from '../beans/resolveFlavorNote';
import { normalizeSearchText } from '../shared/normalizeSearchText';

const LEADING_LABEL = /^[^,:\n]*:/;
const NOTE_SEPARATORS = /[,;./|&+·•・、。\n\t]|\s[-–—]\s|\b(?:and|with)\s/i;

/** How the user's language writes notes. */
interface NoteVocabulary {
  /** Keys are folded by `normalizeSearchText`. */
  notesByName: ReadonlyMap<string, FlavorNote>;
  /** The word that joins the last two items of a list, with its spaces. */
  conjunction: string;
}

/** Resolves tasting notes as pasted from a bag or a shop page, in English or in `vocabulary`. */
export function resolveNoteList(
  text: string,
  { notesByName, conjunction }: NoteVocabulary,
): { notes: FlavorNote[]; unknownPhrases: string[] } {
  const phrases = text
    .normalize('NFKC')
    .replace(LEADING_LABEL, '')
    .split(conjunction)
    .flatMap(part => part.split(NOTE_SEPARATORS))
    .map(phrase => phrase.trim())
    .filter(phrase => phrase !== '');
  const resolvePhrase = (phrase: string) =>
    notesByName.get(normalizeSearchText(phrase)) ?? resolveFlavorNote(phrase);

  return {
    notes: uniq(compact(phrases.map(resolvePhrase))),
    unknownPhrases: uniq(phrases.filter(phrase => !resolvePhrase(phrase))),
  };
}
