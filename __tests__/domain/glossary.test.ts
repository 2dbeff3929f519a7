import { buildEntries } from '../../domain/glossary/buildEntries';
import { createGlossarySearch } from '../../domain/glossary/createGlossarySearch';
import {
  createTermFinder,
  narrowTermFinder,
} from '../../domain/glossary/createTermFinder';
import { hasSections } from '../../domain/glossary/parseArticle';
import { listBeanSlugs, SLUG_BY_METHOD } from '../../domain/glossary/termUsage';
import { LANGUAGES } from '../../domain/shared/languages';
import { GLOSSARY_LOADERS } from '../../src/i18n/glossaryLoaders';
import { buildBean } from '../support/beanBuilders';
import { readTranslations } from '../support/translations';

function loadEntries(language, curatedTerms = []) {
  return buildEntries(language, GLOSSARY_LOADERS[language](), curatedTerms);
}

function listEntries(language) {
  return [...loadEntries(language).values()];
}

function buildTerm(id, language, title) {
  return {
    id,
    category: 'term',
    relatedSlugs: [],
    titleByLang: { [language]: title },
    keywordsByLang: {},
    bodyByLang: { [language]: 'Text' },
  };
}

describe('bundled content', () => {
  it('has a term for every text', () => {
    expect([...loadEntries('en').keys()]).toEqual(
      Object.keys(GLOSSARY_LOADERS.en()),
    );
  });

  it('refers only to existing terms', () => {
    const entries = loadEntries('en');
    const slugs = [
      ...Object.values(SLUG_BY_METHOD),
      ...listEntries('en').flatMap(entry => entry.relatedSlugs),
    ];

    expect(slugs.filter(slug => !entries.has(slug))).toEqual([]);
  });

  it.each(LANGUAGES)('has 10 articles with sections in %s', language => {
    expect(
      listEntries(language).filter(entry => hasSections(entry.body)),
    ).toHaveLength(10);
  });
});

describe("a curator's text", () => {
  it('replaces the bundled text of its language', () => {
    expect(
      loadEntries('en', [buildTerm('bloom', 'en', 'Blooming')]).get('bloom')
        .title,
    ).toBe('Blooming');
  });

  it('leaves the bundled text of other languages', () => {
    expect(
      loadEntries('en', [buildTerm('bloom', 'de', 'Quellen')]).get('bloom')
        .title,
    ).toBe('Bloom');
  });

  it('shows a new term in the language that it has', () => {
    expect(
      loadEntries('en', [buildTerm('new-term', 'de', 'Kaffeesatz')]).get(
        'new-term',
      ).title,
    ).toBe('Kaffeesatz');
  });
});

it.each([
  ['en', ' ANAEROBIC ', 'anaerobic'],
  ['en', 'anaerobc', 'anaerobic'],
  ['en', 'blomo', 'bloom'],
  ['en', 'chem', 'chemex'],
  ['en', 'geisha', 'gesha'],
  ['fr', 'acidite', 'acidity'],
  ['pl', 'kwasowosc', 'acidity'],
  ['uk', 'РОБУСТА', 'robusta'],
  ['ja', '酸味', 'acidity'],
  ['ja', 'げいしゃ', 'gesha'],
  ['ja', 'ｹﾒｯｸｽ', 'chemex'],
])('finds in %s by %j the entry %s first', (language, query, expectedSlug) => {
  const [firstResult] = createGlossarySearch(listEntries(language))(query);

  expect(firstResult.slug).toBe(expectedSlug);
});

describe('term links', () => {
  const findTerms = createTermFinder(listEntries('en'));

  it('covers the whole inflected word', () => {
    expect(findTerms('Keep Blooming')).toEqual([
      { slug: 'bloom', startIndex: 5, endIndex: 13 },
    ]);
  });

  it('ignores a keyword inside a word', () => {
    expect(findTerms('preparation')).toEqual([]);
  });

  it('prefers the longest keyword', () => {
    expect(findTerms('grinder')).toMatchObject([{ slug: 'grinder' }]);
  });

  it.each([
    ['en', 'Use your finest cups'],
    ['en', 'Finca El Burro'],
    ['en', 'It cools naturally'],
    ['en', 'Fill the basket'],
    ['cs', 'Nalévej poměrně rychle'],
    ['de', 'Licht kann blenden'],
    ['fr', 'Avec finesse, naturellement'],
    ['it', 'Naturalmente dolce'],
    ['nb', 'En blomstret kopp'],
    ['sk', 'Koľko sa zmestí'],
    ['sv', 'Finca Dos Jefes'],
  ])('links nothing in the %s text %j', (language, text) => {
    expect(createTermFinder(listEntries(language))(text)).toEqual([]);
  });

  it.each(['"fines"', '“fines”', '« fines »'])(
    'links only the whole word for the keyword %s',
    keywords => {
      const entry = { ...loadEntries('en').get('fines'), keywords };

      expect(createTermFinder([entry])('finest fines')).toEqual([
        { slug: 'fines', startIndex: 7, endIndex: 12 },
      ]);
    },
  );

  it('ends a Japanese link before a number', () => {
    expect(createTermFinder(listEntries('ja'))('蒸らし30秒')).toEqual([
      { slug: 'bloom', startIndex: 0, endIndex: 3 },
    ]);
  });

  it("does not count another entry's longer keyword as a mention", () => {
    const findGrindSize = narrowTermFinder(
      findTerms,
      loadEntries('en').get('grind-size'),
    );

    expect(findGrindSize('A grinder sets the grind')).toEqual([
      { slug: 'grind-size', startIndex: 19, endIndex: 24 },
    ]);
  });

  it('links a term once in a text', () => {
    expect(findTerms('Stir, then stir again')).toHaveLength(1);
  });

  it("lists a bean's process, roast and variety", () => {
    const bean = buildBean({
      name: 'Boquete Gesha',
      origin: 'PA',
      process: 'honey',
      roast: 'light',
    });

    expect(listBeanSlugs(bean, findTerms)).toEqual([
      'honey',
      'light-roast',
      'gesha',
    ]);
  });

  it.each(LANGUAGES)(
    "links the questionnaire's three taste terms in %s",
    language => {
      const findTranslatedTerms = createTermFinder(listEntries(language));
      const translations = readTranslations(language);

      const unlinkedSlugs = ['acidity', 'body', 'sweetness'].filter(
        slug =>
          !findTranslatedTerms(
            translations[`matching:questionnaire.${slug}.hint`],
          ).some(match => match.slug === slug),
      );

      expect(unlinkedSlugs).toEqual([]);
    },
  );
});
