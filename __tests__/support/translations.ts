import { readdirSync, readFileSync } from 'node:fs';
import { flattenObject } from 'es-toolkit';
import type { Language } from '../../domain/shared/languages';

export const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Returns every text of `language` by `namespace:key`. */
export function readTranslations(language: Language): Record<string, string> {
  const directory = `src/i18n/locales/${language}`;
  const fileNames = readdirSync(directory).filter(fileName =>
    fileName.endsWith('.json'),
  );
  return Object.fromEntries(
    fileNames.flatMap(fileName => {
      const texts = flattenObject(
        JSON.parse(readFileSync(`${directory}/${fileName}`, 'utf8')),
      );
      return Object.entries(texts).map(([key, text]) => [
        `${fileName.replace('.json', '')}:${key}`,
        text,
      ]);
    }),
  );
}
