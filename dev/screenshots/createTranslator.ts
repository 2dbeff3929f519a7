import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../../domain/shared/languages';

export async function createTranslator(language: Language): Promise<i18n['t']> {
  const directory = path.join(__dirname, '../../src/i18n/locales', language);
  const namespaces = readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => [
      fileName.split('.')[0],
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]);
  const instance = createInstance();
  await instance.init({
    lng: language,
    defaultNS: 'common',
    resources: { [language]: Object.fromEntries(namespaces) },
    interpolation: { escapeValue: false },
  });
  return instance.t;
}
