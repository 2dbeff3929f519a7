import { difference } from 'es-toolkit';
import type { FlavorNote } from '../beans/flavorNotes';
import type { SensoryAxis } from '../beans/types';
import type { TasteAnswers } from './types';

export const QUESTIONNAIRE_STEPS = [
  'acidity',
  'body',
  'sweetness',
  'roast',
  'methods',
  'notes',
] as const;
export type QuestionnaireStep = (typeof QUESTIONNAIRE_STEPS)[number];

export const NOTE_LIST_NAMES = ['excludedNotes', 'favoriteNotes'] as const;
export type NoteListName = (typeof NOTE_LIST_NAMES)[number];
export type NoteLists = Pick<TasteAnswers, NoteListName>;

type RequiredField = SensoryAxis | 'roast';

/** The answers while the questionnaire is in progress; null is unanswered. */
export type DraftAnswers = Omit<TasteAnswers, RequiredField> & {
  [Field in RequiredField]: TasteAnswers[Field] | null;
};

export const EMPTY_DRAFT_ANSWERS: DraftAnswers = {
  acidity: null,
  body: null,
  sweetness: null,
  roast: null,
  methods: [],
  excludedNotes: [],
  favoriteNotes: [],
};

/** The methods and notes steps are optional. */
export function isStepComplete(
  step: QuestionnaireStep,
  answers: DraftAnswers,
): boolean {
  return step === 'methods' || step === 'notes' || answers[step] !== null;
}

/** Replaces one list and removes its notes from the other, so that no note is in both. */
export function replaceNoteList(
  lists: NoteLists,
  listName: NoteListName,
  notes: FlavorNote[],
): NoteLists {
  return {
    excludedNotes: difference(lists.excludedNotes, notes),
    favoriteNotes: difference(lists.favoriteNotes, notes),
    [listName]: notes,
  };
}
