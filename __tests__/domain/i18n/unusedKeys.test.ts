import { readdirSync, readFileSync } from 'node:fs';
import { escapeRegExp, uniq } from 'es-toolkit';
import { PLURAL_SUFFIX, readTranslations } from '../../support/translations';

/** Content that is looked up by id or read whole; its own tests compare it with the lists of ids. */
const CONTENT_NAMESPACES = [
  'countries',
  'glossaryEntries',
  'permissions',
  'starterRecipes',
];

const sources = ['src', 'domain', 'functions/src'].flatMap(directory =>
  readdirSync(directory, { recursive: true })
    .filter(path => /\.tsx?$/.test(path))
    .map(path => readFileSync(`${directory}/${path}`, 'utf8')),
);

/** Turns each template literal such as `` `kinds.${kind}` `` into a pattern for the keys it can produce. */
function listKeyPatterns(source) {
  const templates = source.match(/`[\w.:]*(\$\{[^}]+\}[\w.:]*)+`/g) ?? [];
  return templates.map(
    template =>
      new RegExp(
        `^${template
          .slice(1, -1)
          .split(/\$\{[^}]+\}/)
          .map(escapeRegExp)
          .join('[\\w.-]+')}$`,
      ),
  );
}

const files = sources.map(source => ({
  literals: new Set(source.match(/(?<=['"])[\w.:-]+(?=['"])/g)),
  patterns: listKeyPatterns(source),
  objectKeys: source.match(/[\w.:]+(?=', \{ returnObjects)/g) ?? [],
}));

function mentionsKey(file, key) {
  return (
    file.literals.has(key) ||
    file.objectKeys.some(objectKey => key.startsWith(`${objectKey}.`)) ||
    file.patterns.some(pattern => pattern.test(key))
  );
}

function isKeyUsed(qualifiedKey) {
  const [namespace, key] = qualifiedKey.split(':');
  // An error reason or a validation code is raised far from where it is translated.
  if (key.startsWith('errors.') || namespace === 'validation') {
    return files.some(file =>
      [key.replace('errors.', ''), key, qualifiedKey].some(literal =>
        file.literals.has(literal),
      ),
    );
  }
  return (
    CONTENT_NAMESPACES.includes(namespace) ||
    files.some(
      file =>
        mentionsKey(file, qualifiedKey) ||
        ((namespace === 'common' || file.literals.has(namespace)) &&
          mentionsKey(file, key)),
    )
  );
}

it('uses every translation key', () => {
  const keys = uniq(
    Object.keys(readTranslations('en')).map(key =>
      key.replace(PLURAL_SUFFIX, ''),
    ),
  );

  expect(keys.filter(key => !isKeyUsed(key))).toEqual([]);
});
