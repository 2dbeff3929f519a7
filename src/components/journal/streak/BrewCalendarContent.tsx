import Coffee from 'lucide-react-native/icons/coffee';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import type { BrewCalendar } from '../../../hooks/journal/useBrewCalendar';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { StatRow } from '../../ui/StatRow';
import { BrewEntryListItem } from '../list/BrewEntryListItem';
import { MonthCalendar } from './MonthCalendar';
import { StreakHeading } from './StreakHeading';

export function BrewCalendarContent({ calendar }: { calendar: BrewCalendar }) {
  const { t } = useTranslation('journal');
  const { formatLocalDate, formatNumber } = useFormatters();
  const { streak, selectedDate } = calendar;
  const dayEntries = calendar.listDayEntries(selectedDate);
  const stats = [
    {
      value: t('dayCount', { count: streak.longestDays }),
      label: t('streak.longest'),
    },
    { value: formatNumber(streak.brewDates.size), label: t('streak.brewDays') },
  ];

  return (
    <>
      <MonthCalendar calendar={calendar} />
      <SectionHeader
        title={formatLocalDate(selectedDate, {
          weekday: 'long',
          month: 'long',
        })}
      />
      {dayEntries.map(entry => (
        <BrewEntryListItem key={entry.id} entry={entry} />
      ))}
      {dayEntries.length === 0 && (
        <Card tone="neutral">
          <Row gap="md">
            <Icon icon={Coffee} isMuted />
            <AppText>{t('calendar.emptyDay')}</AppText>
          </Row>
        </Card>
      )}
      <Card tone="primary" isHero gap="lg">
        <StreakHeading streak={streak} />
        <StatRow stats={stats} />
      </Card>
    </>
  );
}
