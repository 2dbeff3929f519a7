import { memoize } from 'es-toolkit';
import { createInstance, type i18n } from 'i18next';
import {
  FALLBACK_LANGUAGE,
  type Language,
} from '../../domain/shared/languages';
import { RESOURCE_LOADERS } from './resourceLoaders';

/** Returns the i18next instance of `language`, which loads only that language and the fallback. */
export const getI18n = memoize((language: Language): i18n => {
  const fallbackResources = RESOURCE_LOADERS[FALLBACK_LANGUAGE]();
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    ns: Object.keys(fallbackResources),
    defaultNS: 'common',
    resources: {
      [FALLBACK_LANGUAGE]: fallbackResources,
      [language]: RESOURCE_LOADERS[language](),
    },
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
    // `Trans` does parse tags, so values are escaped for it and restored afterwards.
    react: {
      transDefaultProps: {
        tOptions: { interpolation: { escapeValue: true } },
        shouldUnescape: true,
      },
    },
  });
  return instance;
});
