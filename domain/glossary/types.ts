import type { Language } from '../shared/languages';

export const GLOSSARY_CATEGORIES = ['processing', 'equipment', 'term'] as const;
export type GlossaryCategory = (typeof GLOSSARY_CATEGORIES)[number];

export interface GlossaryText {
  title: string;
  /** Comma-separated word prefixes that link to the entry. A quoted keyword matches only a whole word. */
  keywords: string;
  /** Each line is a paragraph, or a heading if it starts with `##`. */
  body: string;
}

/** A term in one language. */
export interface GlossaryEntry extends GlossaryText {
  slug: string;
  category: GlossaryCategory;
  relatedSlugs: string[];
}

/** `glossary/{slug}`: a curator's new term, or their changes to a bundled one. */
export interface GlossaryTerm {
  id: string;
  category: GlossaryCategory;
  relatedSlugs: string[];
  titleByLang: Partial<Record<Language, string>>;
  keywordsByLang: Partial<Record<Language, string>>;
  bodyByLang: Partial<Record<Language, string>>;
}
