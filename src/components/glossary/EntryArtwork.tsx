import { BREW_METHODS } from '../../../domain/brewing/brewMethods';
import { SLUG_BY_METHOD } from '../../../domain/glossary/termUsage';
import type { GlossaryEntry } from '../../../domain/glossary/types';
import { BrewMethodIllustration } from '../artwork/BrewMethodIllustration';
import { GlossaryCategoryArtwork } from '../artwork/GlossaryCategoryArtwork';

/** The drawing of the entry's brewer, or otherwise of its category. */
export function EntryArtwork({
  entry,
  size,
}: {
  entry: GlossaryEntry;
  size: number;
}) {
  const method = BREW_METHODS.find(
    candidate => SLUG_BY_METHOD[candidate] === entry.slug,
  );
  return method ? (
    <BrewMethodIllustration method={method} size={size} />
  ) : (
    <GlossaryCategoryArtwork category={entry.category} size={size} />
  );
}
