import {
  FALLBACK_LANGUAGE,
  LANGUAGES,
  type Language,
} from '../shared/languages';
import { BUNDLED_TERMS } from './bundledTerms';
import {
  GLOSSARY_CATEGORIES,
  type GlossaryEntry,
  type GlossaryTerm,
  type GlossaryText,
} from './types';

function findText(
  term: GlossaryTerm,
  languages: Language[],
): GlossaryText | undefined {
  const language = languages.find(candidate => term.titleByLang[candidate]);
  return (
    language && {
      title: term.titleByLang[language] ?? '',
      keywords: term.keywordsByLang[language] ?? '',
      body: term.bodyByLang[language] ?? '',
    }
  );
}

/**
 * Returns the entries of `language` by slug. A curator's text replaces the bundled text of its own
 * language only; a new term without a translation shows in English or in the language it has.
 */
export function buildEntries(
  language: Language,
  bundledTexts: Record<string, GlossaryText>,
  curatedTerms: readonly GlossaryTerm[],
): Map<string, GlossaryEntry> {
  const entries = new Map<string, GlossaryEntry>();
  for (const category of GLOSSARY_CATEGORIES) {
    for (const [slug, relatedSlugs] of Object.entries(
      BUNDLED_TERMS[category],
    )) {
      const text = bundledTexts[slug];
      if (text) {
        entries.set(slug, { ...text, slug, category, relatedSlugs });
      }
    }
  }
  for (const term of curatedTerms) {
    const { id: slug, category, relatedSlugs } = term;
    const text =
      findText(term, [language]) ??
      entries.get(slug) ??
      findText(term, [FALLBACK_LANGUAGE, ...LANGUAGES]);
    if (text) {
      entries.set(slug, { ...text, slug, category, relatedSlugs });
    }
  }
  return entries;
}
