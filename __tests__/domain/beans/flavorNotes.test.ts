import {
  FLAVOR_NOTES,
  getFamilyNotes,
  getFlavorFamilies,
} from '../../../domain/beans/flavorNotes';
import { FLAVOR_NOTE_SYNONYMS } from '../../../domain/beans/flavorNoteSynonyms';
import { groupNoteSelection } from '../../../domain/beans/noteSelection';
import { resolveFlavorNote } from '../../../domain/beans/resolveFlavorNote';
import flavors from '../../../src/i18n/locales/en/flavors.json';

describe('the flavor wheel', () => {
  it('lists each note in one family', () => {
    expect(new Set(FLAVOR_NOTES).size).toBe(FLAVOR_NOTES.length);
  });

  it('returns each family of a bean once, in the order of its notes', () => {
    const families = getFlavorFamilies(['jasmine', 'blueberry', 'rose']);

    expect(families).toEqual(['floral', 'berry']);
  });
});

describe('groupNoteSelection', () => {
  it('collapses a completely selected family', () => {
    const selection = groupNoteSelection([...getFamilyNotes('roasted'), 'rum']);

    expect(selection).toEqual({
      wholeFamilies: ['roasted'],
      singleNotes: ['rum'],
    });
  });
});

describe('resolveFlavorNote', () => {
  it.each([
    ['Blueberries', 'blueberry'],
    [' DARK chocolate', 'darkChocolate'],
    ['black currant', 'blackcurrant'],
    ['ripe peach', 'peach'],
    ['cacao nibs', 'cocoaNibs'],
    ['Peaches', 'peach'],
    ['smokey', 'smoky'],
    ['baker’s chocolate', 'darkChocolate'],
    ['Crème Brûlée', 'custard'],
    ['ｊａｓｍｉｎｅ', 'jasmine'],
    ['notes of milk-chocolate', 'milkChocolate'],
    ['raspberry jam', 'raspberry'],
    ['caramel apple', 'apple'],
    ['pineapple', 'pineapple'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(resolveFlavorNote(text)).toBe(expected);
  });

  it.each(['', '   ', 'balanced', 'medium body', 'no smoke', 'constructor'])(
    'resolves nothing for "%s"',
    text => {
      expect(resolveFlavorNote(text)).toBeUndefined();
    },
  );

  it('resolves the English label of every note to that note', () => {
    const resolvedNotes = FLAVOR_NOTES.map(note =>
      resolveFlavorNote(flavors.notes[note]),
    );

    expect(resolvedNotes).toEqual(FLAVOR_NOTES);
  });

  it('resolves every synonym to its own note', () => {
    const conflicts = FLAVOR_NOTES.flatMap(note =>
      (FLAVOR_NOTE_SYNONYMS[note] ?? []).filter(
        synonym => resolveFlavorNote(synonym) !== note,
      ),
    );

    expect(conflicts).toEqual([]);
  });
});
