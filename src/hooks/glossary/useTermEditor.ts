import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import {
  glossaryEditSchema,
  type GlossaryEdit,
} from '../../../domain/glossary/schemas';
import type { GlossaryEntry } from '../../../domain/glossary/types';
import type { Language } from '../../../domain/shared/languages';
import { saveGlossaryTerm } from '../../api/glossary';
import { useServerCall } from '../data/useServerCall';
import { useFormSubmission } from '../forms/useFormSubmission';
import { useSchemaForm } from '../forms/useSchemaForm';

function buildEmptyEntry(): GlossaryEntry {
  return {
    slug: createUuid(),
    category: 'term',
    title: '',
    keywords: '',
    body: '',
    relatedSlugs: [],
  };
}

export function useTermEditor(
  entry: GlossaryEntry | undefined,
  language: Language,
) {
  const [defaultValues] = useState<GlossaryEdit>(() => ({
    ...(entry ?? buildEmptyEntry()),
    language,
  }));
  const form = useSchemaForm(glossaryEditSchema, defaultValues);
  const saveTerm = useServerCall(saveGlossaryTerm, ['glossary']);
  return { form, submission: useFormSubmission(form, saveTerm) };
}
