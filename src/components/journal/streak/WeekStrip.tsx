import { range } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import {
  addLocalDays,
  type LocalDate,
} from '../../../../domain/shared/localDate';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import { useBrewLabels } from '../../../hooks/journal/useBrewLabels';
import type { StreakStatus } from '../../../hooks/journal/useStreak';
import { SPACING } from '../../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Row';
import { Touchable } from '../../ui/Touchable';
import { DayMarker } from './DayMarker';

interface WeekStripProps {
  streak: StreakStatus;
  onSelectDate: (localDate: LocalDate) => void;
}

/** The seven days that end today. */
export function WeekStrip({
  streak: { today, brewDates },
  onSelectDate,
}: WeekStripProps) {
  const { formatDateParts } = useFormatters();
  const { describeDay } = useBrewLabels();
  const localDates = range(-6, 1).map(offset => addLocalDays(today, offset));
  return (
    <Row gap="xs" justify="space-between">
      {localDates.map(localDate => (
        <Touchable
          key={localDate}
          aria-label={describeDay(localDate, brewDates.has(localDate))}
          hitSlop={5}
          onPress={() => onSelectDate(localDate)}
          style={styles.day}
        >
          <DayMarker
            hasBrew={brewDates.has(localDate)}
            isToday={localDate === today}
          />
          <AppText variant="labelMedium">
            {formatDateParts(Date.parse(localDate), {
              weekday: 'narrow',
              timeZone: 'UTC',
            })}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { flexShrink: 1, alignItems: 'center', gap: SPACING.xs },
});
