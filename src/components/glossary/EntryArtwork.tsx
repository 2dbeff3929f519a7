import { BREW_METHODS } from '../../../domain/brewing/brewMethods';
import { SLUG_BY_METHOD } from '../../../domain/glossary/termUsage';
import type { GlossaryEntry } from '../../../domain/glossary/types';
import { BrewMethodIllustration } from '../artwork/BrewMethodIllustration';
import { GlossaryArtwork } from '../artwork/GlossaryArtwork';
import { ARTWORK_BY_SLUG } from './artworkBySlug';

/** The drawing of the entry's brewer or subject, or otherwise of its category. */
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
    <GlossaryArtwork
      name={ARTWORK_BY_SLUG.get(entry.slug) ?? entry.category}
      size={size}
    />
  );
}
