import { readdirSync, readFileSync } from 'node:fs';
import { uniq } from 'es-toolkit';

const COLLECTION_PATTERNS = [
  /\.collection\(\s*'(\w+)'/g,
  /`(\w+)\/\$\{/g,
  /define\w*Trigger(?:<\w+>)?\(\s*'(\w+)'/g,
];

/** Returns the concatenated text of the files under `directory` that end in `extension`. */
export function readSources(directory: string, extension: string): string {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(filePath => filePath.endsWith(extension))
    .map(filePath => readFileSync(`${directory}/${filePath}`, 'utf8'))
    .join('\n');
}

export function listCaptures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), ([, capture]) => capture);
}

/** Lists, sorted, every collection that the rules or the functions name. */
export function listCollectionNames(): string[] {
  const rules = readFileSync('firestore.rules', 'utf8');
  const functionsSource = readSources('functions/src', '.ts');
  return uniq([
    ...listCaptures(rules, /match \/(?!databases\/)(\w+)\//g),
    ...COLLECTION_PATTERNS.flatMap(pattern =>
      listCaptures(functionsSource, pattern),
    ),
  ]).sort();
}
