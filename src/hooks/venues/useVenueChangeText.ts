import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { groupDaysByHours } from '../../../domain/venues/groupDaysByHours';
import {
  VENUE_ATTRIBUTES,
  type OpeningInterval,
  type VenueChange,
} from '../../../domain/venues/types';
import { joinDetails } from '../../utils/joinDetails';
import { useOpeningHoursText } from './useOpeningHoursText';

/** Returns a function that describes a change's value; undefined for a value that has no text. */
export function useVenueChangeText(): (
  change: VenueChange,
) => string | undefined {
  const { t } = useTranslation(['venues', 'brewing']);
  const { formatWeekday, formatInterval } = useOpeningHoursText();

  function describeHours(openingHours: OpeningInterval[]): string {
    return groupDaysByHours(openingHours)
      .map(({ firstWeekday, lastWeekday, intervals }) => {
        const days = uniq([firstWeekday, lastWeekday]).map(weekday =>
          formatWeekday(weekday, 'short'),
        );
        return joinDetails(days.join('–'), ...intervals.map(formatInterval));
      })
      .join('\n');
  }

  return ({ field, value }) => {
    switch (field) {
      case 'position':
      case 'isClosed':
        return undefined;
      case 'openingHours':
        return describeHours(value) || t('hours.unknown');
      case 'attributes':
        return (
          joinDetails(
            ...VENUE_ATTRIBUTES.map(
              attribute => value[attribute] && t(`attributes.${attribute}`),
            ),
          ) || t('notListed')
        );
      case 'brewMethods':
        return (
          joinDetails(...value.map(method => t(`brewing:methods.${method}`))) ||
          t('notListed')
        );
      default:
        return value ?? t('notListed');
    }
  };
}
