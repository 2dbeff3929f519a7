import {
  FLAVOR_FAMILIES,
  getFamilyNotes,
  getFlavorFamily,
  type FlavorFamily,
  type FlavorNote,
} from './flavorNotes';

export function includesWholeFamily(
  notes: readonly FlavorNote[],
  family: FlavorFamily,
): boolean {
  return getFamilyNotes(family).every(note => notes.includes(note));
}

/** Splits `notes` into the families that it covers completely and the rest. */
export function groupNoteSelection(notes: readonly FlavorNote[]) {
  const wholeFamilies = FLAVOR_FAMILIES.filter(family =>
    includesWholeFamily(notes, family),
  );
  const singleNotes = notes.filter(
    note => !wholeFamilies.includes(getFlavorFamily(note)),
  );
  return { wholeFamilies, singleNotes };
}
