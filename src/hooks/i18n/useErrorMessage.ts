import type { Namespace } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that finds the message of an error reason: `errors.<reason>` in any namespace. */
export function useErrorMessage(): (reason: string) => string {
  const { i18n } = useTranslation();
  return useCallback(
    reason =>
      i18n.t(`errors.${reason}`, {
        ns: i18n.options.ns as Namespace,
        defaultValue: i18n.t('app:errors.unknown'),
      }),
    [i18n],
  );
}
