import { useMemo } from 'react';
import type { BeanOrigin } from '../../../domain/beans/origins';
import { useLanguage } from '../i18n/useLanguage';
import { useBeanLabels } from './useBeanLabels';

/** Returns `origins` with their names, in the active language's alphabetical order. */
export function useOriginOptions(origins: readonly BeanOrigin[]) {
  const language = useLanguage();
  const { getOriginName } = useBeanLabels();

  return useMemo(() => {
    const collator = new Intl.Collator(language);
    return origins
      .map(origin => ({ value: origin, label: getOriginName(origin) }))
      .sort((first, second) => collator.compare(first.label, second.label));
  }, [origins, language, getOriginName]);
}
