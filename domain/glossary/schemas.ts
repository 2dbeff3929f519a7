import { array, object, type InferType } from 'yup';
import {
  createEnumSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
} from '../shared/fieldSchemas';
import { LANGUAGES } from '../shared/languages';
import { MAX_TITLE_LENGTH } from '../shared/limits';
import { GLOSSARY_CATEGORIES } from './types';

export const MAX_ARTICLE_LENGTH = 8000;
export const MAX_KEYWORDS_LENGTH = 200;
export const MAX_RELATED_COUNT = 8;

export const termListSchema = array(idSchema)
  .max(MAX_RELATED_COUNT, { code: 'tooMany', limit: MAX_RELATED_COUNT })
  .default([]);

export const glossaryEditSchema = object({
  slug: idSchema,
  language: createEnumSchema(LANGUAGES),
  category: createEnumSchema(GLOSSARY_CATEGORIES),
  title: createTextSchema(MAX_TITLE_LENGTH),
  keywords: createOptionalTextSchema(MAX_KEYWORDS_LENGTH),
  body: createTextSchema(MAX_ARTICLE_LENGTH),
  relatedSlugs: termListSchema,
});
export type GlossaryEdit = InferType<typeof glossaryEditSchema>;
