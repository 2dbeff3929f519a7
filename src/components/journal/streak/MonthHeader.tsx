import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import {
  computeJournalTotals,
  getLocalMonth,
} from '../../../../domain/journal/journalOverview';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import type { BrewCalendar } from '../../../hooks/journal/useBrewCalendar';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { StarRating } from '../../ui/StarRating';

/** Names the month with its brew count and average rating, between the buttons that change it. */
export function MonthHeader({
  calendar: { streak, selectedDate, monthEntries, shiftMonth },
}: {
  calendar: BrewCalendar;
}) {
  const { t } = useTranslation('journal');
  const { formatDateParts } = useFormatters();
  const { brewCount, averageRating } = computeJournalTotals(monthEntries);

  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label={t('calendar.previousMonth')}
        onPress={() => shiftMonth(-1)}
      />
      <Stack gap="none" align="center" isExpanded>
        <AppText
          variant="titleLarge"
          role="heading"
          align="center"
          aria-live="polite"
        >
          {formatDateParts(Date.parse(selectedDate), {
            month: 'long',
            year: 'numeric',
            timeZone: 'UTC',
          })}
        </AppText>
        <Row justify="center" isWrapping>
          <AppText variant="bodySmall" isMuted>
            {t('brewCount', { count: brewCount })}
          </AppText>
          {brewCount > 0 && <StarRating rating={averageRating} size={13} />}
        </Row>
      </Stack>
      <IconButton
        icon={ChevronRight}
        label={t('calendar.nextMonth')}
        isDisabled={getLocalMonth(selectedDate) >= getLocalMonth(streak.today)}
        onPress={() => shiftMonth(1)}
      />
    </Row>
  );
}
