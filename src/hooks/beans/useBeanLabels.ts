import { upperFirst } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  FlavorFamily,
  FlavorNote,
} from '../../../domain/beans/flavorNotes';
import type { BeanOrigin } from '../../../domain/beans/origins';
import {
  isPersonalBean,
  type AnyBean,
  type BeanProcess,
  type RoastLevel,
} from '../../../domain/beans/types';
import { joinDetails } from '../../utils/joinDetails';

/**
 * Returns the standalone, capitalized names of a bean's properties.
 * The `flavors` namespace holds the form that is used inside a sentence.
 */
export function useBeanLabels() {
  const { t } = useTranslation(['beans', 'flavors', 'countries']);

  return useMemo(() => {
    const getOriginName = (origin: BeanOrigin): string =>
      origin === 'blend' ? t('blend') : t(`countries:${origin}`);
    const getProcessName = (process: BeanProcess): string =>
      t(`processes.${process}`);

    return {
      getOriginName,
      getProcessName,
      getRoastName: (roast: RoastLevel): string => t(`roasts.${roast}`),
      getNoteName: (note: FlavorNote) => upperFirst(t(`flavors:notes.${note}`)),
      getFamilyName: (family: FlavorFamily) =>
        upperFirst(t(`flavors:families.${family}`)),
      /** `Kenya · Washed`, for the line under a bean's name. */
      describeBean: (bean: AnyBean) =>
        joinDetails(
          isPersonalBean(bean) && t('personalBean'),
          bean.origin && getOriginName(bean.origin),
          bean.process &&
            bean.process !== 'other' &&
            getProcessName(bean.process),
        ),
    };
  }, [t]);
}
