import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { BrewMethod } from '../../../domain/brewing/brewMethods';
import { computeBrewRatio } from '../../../domain/brewing/brewRatio';
import type { BrewField } from '../../../domain/journal/entryChanges';
import type { BrewParameter } from '../../../domain/journal/insightTypes';
import type { BrewSetup, BrewTime } from '../../../domain/journal/types';
import { formatDuration } from '../../../domain/shared/formatDuration';
import type { LocalDate } from '../../../domain/shared/localDate';
import { joinDetails } from '../../utils/joinDetails';
import { useFormatters } from '../i18n/useFormatters';

const VERDICT_KEYS = ['1', '2', '3', '4', '5'] as const;
const SUMMARY_FIELDS: BrewField[] = [
  'method',
  'ratio',
  'grindSetting',
  'timeS',
];

/** Returns the functions that turn a brew's fields into text. */
export function useBrewLabels() {
  const { t } = useTranslation(['journal', 'brewing']);
  const {
    formatCelsius,
    formatGrams,
    formatLocalDate,
    formatRatio,
    formatTime,
  } = useFormatters();

  return useMemo(() => {
    const getMethodLabel = (method: BrewMethod): string =>
      t(`brewing:methods.${method}`);
    const getBeanLabel = ({ beanName }: BrewSetup): string =>
      beanName ?? t('unnamedBean');

    /** Returns null for a value that was not recorded. */
    function formatField(setup: BrewSetup, field: BrewField): string | null {
      switch (field) {
        case 'method':
          return getMethodLabel(setup.method);
        case 'doseG':
        case 'yieldG':
          return formatGrams(setup[field]);
        case 'ratio':
          return formatRatio(computeBrewRatio(setup));
        case 'timeS':
          return setup.timeS === null ? null : formatDuration(setup.timeS);
        case 'waterTemperatureC':
          return setup.waterTemperatureC === null
            ? null
            : formatCelsius(setup.waterTemperatureC);
        default:
          return setup[field] || null;
      }
    }

    return {
      getMethodLabel,
      formatField,
      getBeanLabel,
      /** The first word, or the first two when that is short: `Guji`, `La Esperanza`. */
      getShortBeanLabel: (setup: BrewSetup): string =>
        getBeanLabel(setup).replace(/^(.{4}\S{0,10}).*/u, '$1'),
      getFieldLabel: (field: BrewField, method: BrewMethod): string =>
        field === 'yieldG' && method !== 'espresso'
          ? t('fields.waterG')
          : t(`fields.${field}`),
      getVerdict(rating: number): string | undefined {
        const key = VERDICT_KEYS[rating - 1];
        return key && t(`verdicts.${key}`);
      },
      /** `V60 · 1:16 · 22 clicks · 2:55`. */
      describeSetup: (setup: BrewSetup): string =>
        joinDetails(...SUMMARY_FIELDS.map(field => formatField(setup, field))),
      describeDay: (localDate: LocalDate, hasBrew: boolean): string =>
        t(hasBrew ? 'streak.brewedDay' : 'streak.emptyDay', {
          date: formatLocalDate(localDate, { weekday: 'long', month: 'long' }),
        }),
      formatBrewTime: ({ localDate, localTime }: BrewTime): string =>
        formatTime(Date.parse(`${localDate}T${localTime}:00Z`), 'UTC'),
      formatParameter(
        parameter: BrewParameter,
        value: number | string,
      ): string {
        const formatters = {
          ratio: formatRatio,
          time: formatDuration,
          temperature: formatCelsius,
        };
        return parameter === 'grind'
          ? String(value)
          : formatters[parameter](Number(value));
      },
    };
  }, [t, formatCelsius, formatGrams, formatLocalDate, formatRatio, formatTime]);
}
