import { weakMapMemoize } from '@reduxjs/toolkit';
import { once } from 'es-toolkit';
import { buildEntries } from '../../../domain/glossary/buildEntries';
import { createGlossarySearch } from '../../../domain/glossary/createGlossarySearch';
import { createTermFinder } from '../../../domain/glossary/createTermFinder';
import type { GlossaryTerm } from '../../../domain/glossary/types';
import type { Language } from '../../../domain/shared/languages';
import { GLOSSARY_LOADERS } from '../../i18n/glossaryLoaders';
import type { SyncedCollection } from '../../store/sync/partitions';
import { useSyncedCollection } from '../data/useSyncedCollection';
import { useLanguage } from '../i18n/useLanguage';

const GLOSSARY_COLLECTION: SyncedCollection<GlossaryTerm> = {
  name: 'glossary',
  isPrivate: false,
  // A term holds up to 16 articles, so each is stored on its own.
  getGroupName: term => term.id,
};

const getGlossary = weakMapMemoize(
  (language: Language, curatedTerms: GlossaryTerm[] = []) => {
    const entriesBySlug = buildEntries(
      language,
      GLOSSARY_LOADERS[language](),
      curatedTerms,
    );
    const { compare } = new Intl.Collator(language);
    const entries = [...entriesBySlug.values()].sort((first, second) =>
      compare(first.title, second.title),
    );
    const getSearch = once(() => createGlossarySearch(entries));
    return {
      entries,
      entriesBySlug,
      findTerms: createTermFinder(entries),
      searchEntries: (query: string) => getSearch()(query),
      listEntries: (slugs: string[]) =>
        slugs.flatMap(slug => entriesBySlug.get(slug) ?? []),
    };
  },
);

/** Returns the bundled entries with the curators' synced changes, in `language` or the active language. */
export function useGlossary(language?: Language) {
  const activeLanguage = useLanguage();
  const curatedTerms = useSyncedCollection(GLOSSARY_COLLECTION);
  return {
    ...getGlossary(language ?? activeLanguage, curatedTerms.data),
    curatedTerms,
  };
}
