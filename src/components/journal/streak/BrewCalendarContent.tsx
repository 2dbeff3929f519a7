import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '../../../../domain/shared/localDate';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import { useBrewCalendar } from '../../../hooks/journal/useBrewCalendar';
import type { JournalEntry } from '../../../store/journal/brewEntries';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SectionHeader } from '../../ui/SectionHeader';
import { StatTile } from '../../ui/StatTile';
import { TileRow } from '../../ui/TileRow';
import { BrewEntryListItem } from '../list/BrewEntryListItem';
import { MonthCalendar } from './MonthCalendar';
import { StreakHeading } from './StreakHeading';

interface BrewCalendarContentProps {
  entries: JournalEntry[];
  initialDate?: LocalDate;
}

export function BrewCalendarContent({
  entries,
  initialDate,
}: BrewCalendarContentProps) {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const { formatLocalDate, formatNumber } = useFormatters();
  const { streak, selectedDate, selectedEntries, selectDate, shiftMonth } =
    useBrewCalendar(entries, initialDate);
  const backdatedDate = selectedDate < streak.today ? selectedDate : undefined;

  return (
    <>
      <Card tone="primary" isHero>
        <StreakHeading streak={streak} />
      </Card>
      <MonthCalendar
        streak={streak}
        selectedDate={selectedDate}
        onSelectDate={selectDate}
        onShiftMonth={shiftMonth}
      />
      <SectionHeader
        title={formatLocalDate(selectedDate, {
          weekday: 'long',
          month: 'long',
        })}
      />
      {selectedEntries.map(entry => (
        <BrewEntryListItem key={entry.id} entry={entry} />
      ))}
      <Button
        label={t('calendar.logForDay')}
        icon={Plus}
        variant="tonal"
        onPress={() =>
          navigation.navigate('BrewEntryEditor', { localDate: backdatedDate })
        }
      />
      <TileRow>
        <StatTile
          icon={Trophy}
          value={t('dayCount', { count: streak.longestDays })}
          label={t('streak.longest')}
        />
        <StatTile
          icon={CalendarCheck}
          value={formatNumber(streak.brewDates.size)}
          label={t('streak.brewDays')}
        />
      </TileRow>
    </>
  );
}
