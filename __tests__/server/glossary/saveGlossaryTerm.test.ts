import '../../support/backend/isolatedProject';
import { saveGlossaryTerm } from '../../../functions/src/glossary/saveGlossaryTerm';
import { findDocument } from '../../../functions/src/shared/documents';
import { CURATOR_REQUESTS } from '../../support/backend/callableRequests';
import { runAsCurator } from '../../support/businessFactories';
import { createId } from '../../support/database';

async function createTerm() {
  const edit = { ...CURATOR_REQUESTS.saveGlossaryTerm, slug: createId('term') };
  await runAsCurator(saveGlossaryTerm, edit);
  return edit;
}

it('keeps the other languages of a term', async () => {
  const edit = await createTerm();

  await runAsCurator(saveGlossaryTerm, {
    ...edit,
    language: 'pl',
    title: 'Preinfuzja',
    keywords: 'preinfuzj',
    body: 'Pierwsze zalanie.',
  });

  expect(await findDocument(`glossary/${edit.slug}`)).toMatchObject({
    titleByLang: { en: edit.title, pl: 'Preinfuzja' },
    keywordsByLang: { en: edit.keywords, pl: 'preinfuzj' },
    bodyByLang: { en: edit.body, pl: 'Pierwsze zalanie.' },
  });
});

it('replaces the text of the saved language and the related terms', async () => {
  const edit = await createTerm();

  await runAsCurator(saveGlossaryTerm, {
    ...edit,
    title: 'Blooming',
    relatedSlugs: [],
  });

  expect(await findDocument(`glossary/${edit.slug}`)).toMatchObject({
    titleByLang: { en: 'Blooming' },
    relatedSlugs: [],
  });
});
