import {
  EMPTY_DRAFT_ANSWERS,
  isStepComplete,
  QUESTIONNAIRE_STEPS,
  replaceNoteList,
} from '../../../domain/matching/questionnaire';

describe('the questionnaire', () => {
  it('lets only the methods and the notes be skipped', () => {
    const optionalSteps = QUESTIONNAIRE_STEPS.filter(step =>
      isStepComplete(step, EMPTY_DRAFT_ANSWERS),
    );

    expect(optionalSteps).toEqual(['methods', 'notes']);
  });

  it('removes a newly excluded note from the favorites', () => {
    const lists = replaceNoteList(
      { excludedNotes: [], favoriteNotes: ['rum', 'peach'] },
      'excludedNotes',
      ['rum'],
    );

    expect(lists).toEqual({ excludedNotes: ['rum'], favoriteNotes: ['peach'] });
  });
});
