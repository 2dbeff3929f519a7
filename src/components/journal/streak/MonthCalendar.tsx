import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { range } from 'es-toolkit';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDeviceLocalDate } from '../../../../domain/journal/buildBrewEntry';
import { getLocalMonth } from '../../../../domain/journal/journalOverview';
import {
  addLocalDays,
  type LocalDate,
} from '../../../../domain/shared/localDate';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import type { StreakStatus } from '../../../hooks/journal/useStreak';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { CalendarDay } from './CalendarDay';

interface MonthCalendarProps {
  streak: StreakStatus;
  selectedDate: LocalDate;
  onSelectDate: (localDate: LocalDate) => void;
  onShiftMonth: (monthCount: number) => void;
}

export function MonthCalendar({
  streak,
  selectedDate,
  onSelectDate,
  onShiftMonth,
}: MonthCalendarProps) {
  const { t } = useTranslation('journal');
  const { formatDateParts, weekStartsOn } = useFormatters();
  const date = parseISO(selectedDate);
  const month = getLocalMonth(selectedDate);
  const weeks = eachWeekOfInterval(
    { start: startOfMonth(date), end: endOfMonth(date) },
    { weekStartsOn },
  ).map(weekStart =>
    range(7).map(offset => addLocalDays(getDeviceLocalDate(weekStart), offset)),
  );
  const isInMonth = (localDate: LocalDate) =>
    getLocalMonth(localDate) === month;
  const hasVisibleBrew = (localDate: LocalDate = '') =>
    isInMonth(localDate) && streak.brewDates.has(localDate);

  return (
    <Card padding="md" gap="sm">
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t('calendar.previousMonth')}
          variant="text"
          onPress={() => onShiftMonth(-1)}
        />
        <AppText variant="titleLarge" role="heading" aria-live="polite">
          {formatDateParts(Date.parse(selectedDate), {
            month: 'long',
            year: 'numeric',
            timeZone: 'UTC',
          })}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('calendar.nextMonth')}
          variant="text"
          isDisabled={month >= getLocalMonth(streak.today)}
          onPress={() => onShiftMonth(1)}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {weeks[0]?.map(localDate => (
          <AppText
            key={localDate}
            variant="labelMedium"
            align="center"
            isMuted
            style={styles.cell}
          >
            {formatDateParts(Date.parse(localDate), {
              weekday: 'narrow',
              timeZone: 'UTC',
            })}
          </AppText>
        ))}
      </Row>
      <Stack gap="none">
        {weeks.map(week => (
          <Row key={week[0]} gap="none">
            {week.map((localDate, index) =>
              isInMonth(localDate) ? (
                <CalendarDay
                  key={localDate}
                  localDate={localDate}
                  streak={streak}
                  isSelected={localDate === selectedDate}
                  joinsPrevious={hasVisibleBrew(week[index - 1])}
                  joinsNext={hasVisibleBrew(week[index + 1])}
                  onPress={() => onSelectDate(localDate)}
                />
              ) : (
                <View key={localDate} style={styles.cell} />
              ),
            )}
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 } });
