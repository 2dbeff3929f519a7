import { memoize } from 'es-toolkit';
import { createFormatters, type Formatters } from '../../i18n/createFormatters';
import { useLanguage } from './useLanguage';

const getFormatters = memoize(createFormatters);

/** Returns the number, date, distance, city and list formatters of the active language. */
export function useFormatters(): Formatters {
  return getFormatters(useLanguage());
}
