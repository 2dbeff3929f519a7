import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { maxBy, range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { getDeviceLocalDate } from '../../../../domain/journal/buildBrewEntry';
import { getLocalMonth } from '../../../../domain/journal/journalOverview';
import {
  addLocalDays,
  type LocalDate,
} from '../../../../domain/shared/localDate';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import type { BrewCalendar } from '../../../hooks/journal/useBrewCalendar';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { CalendarDay } from './CalendarDay';
import { MonthHeader } from './MonthHeader';

export function MonthCalendar({ calendar }: { calendar: BrewCalendar }) {
  const { streak, selectedDate, listDayEntries, selectDate } = calendar;
  const { formatDateParts, weekStartsOn } = useFormatters();
  const date = parseISO(selectedDate);
  const weeks = eachWeekOfInterval(
    { start: startOfMonth(date), end: endOfMonth(date) },
    { weekStartsOn },
  ).map(weekStart =>
    range(7).map(offset => addLocalDays(getDeviceLocalDate(weekStart), offset)),
  );

  function renderDay(localDate: LocalDate) {
    if (getLocalMonth(localDate) !== getLocalMonth(selectedDate)) {
      return <View key={localDate} style={styles.cell} />;
    }
    return (
      <CalendarDay
        key={localDate}
        localDate={localDate}
        streak={streak}
        method={maxBy(listDayEntries(localDate), entry => entry.rating)?.method}
        isSelected={localDate === selectedDate}
        onPress={() => selectDate(localDate)}
      />
    );
  }

  return (
    <Card padding="md">
      <MonthHeader calendar={calendar} />
      <Stack gap="xxs">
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
        {weeks.map(week => (
          <Row key={week[0]} gap="none">
            {week.map(renderDay)}
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 } });
