import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { getI18n } from '../../src/i18n/getI18n';

/** The `wrapper` for a component or hook that needs only translations and formatters. */
export function EnglishProvider({ children }: PropsWithChildren) {
  return <I18nextProvider i18n={getI18n('en')}>{children}</I18nextProvider>;
}
