import { FieldValue } from 'firebase-admin/firestore';
import { glossaryEditSchema } from '../../../domain/glossary/schemas';
import { firestore } from '../shared/admin';
import { defineCallable } from '../shared/defineCallable';

/** Saves a term's text in one language, and keeps its other languages. */
export const saveGlossaryTerm = defineCallable({
  access: 'curator',
  schema: glossaryEditSchema,
  async handleCall({
    slug,
    language,
    category,
    relatedSlugs,
    title,
    keywords,
    body,
  }) {
    await firestore.doc(`glossary/${slug}`).set(
      {
        category,
        relatedSlugs,
        titleByLang: { [language]: title },
        keywordsByLang: { [language]: keywords },
        bodyByLang: { [language]: body },
        updatedAt: FieldValue.serverTimestamp(),
      },
      { merge: true },
    );
  },
});
