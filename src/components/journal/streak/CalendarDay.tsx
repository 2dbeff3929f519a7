import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import type { LocalDate } from '../../../../domain/shared/localDate';
import { useBrewLabels } from '../../../hooks/journal/useBrewLabels';
import type { StreakStatus } from '../../../hooks/journal/useStreak';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';

const DAY_SIZE = 36;
const DAY_RADIUS = DAY_SIZE / 2;

interface CalendarDayProps {
  localDate: LocalDate;
  streak: StreakStatus;
  isSelected: boolean;
  /** Whether the band of consecutive brew days continues into the neighbouring cell. */
  joinsPrevious: boolean;
  joinsNext: boolean;
  onPress: () => void;
}

export function CalendarDay({
  localDate,
  streak,
  isSelected,
  joinsPrevious,
  joinsNext,
  onPress,
}: CalendarDayProps) {
  const styles = useStyles();
  const { describeDay } = useBrewLabels();
  const hasBrew = streak.brewDates.has(localDate);
  const isDisabled = localDate > streak.today && !hasBrew;
  const textColor = hasBrew ? 'onPrimaryContainer' : 'onSurfaceVariant';
  return (
    <Touchable
      aria-label={describeDay(localDate, hasBrew)}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.cell, isDisabled && styles.disabled]}
    >
      {hasBrew && joinsPrevious && (
        <View style={[styles.band, styles.leadingBand]} />
      )}
      {hasBrew && joinsNext && (
        <View style={[styles.band, styles.trailingBand]} />
      )}
      <View
        style={[
          styles.day,
          hasBrew && styles.brewed,
          localDate === streak.today && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <AppText
          variant={hasBrew ? 'labelLarge' : 'bodyMedium'}
          color={isSelected ? 'onPrimary' : textColor}
          maxFontSizeMultiplier={1.4}
        >
          {parseISO(localDate).getDate()}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
  band: {
    position: 'absolute',
    width: '51%',
    height: DAY_SIZE,
    backgroundColor: colors.primaryContainer,
  },
  leadingBand: { right: '50%' },
  trailingBand: { left: '50%' },
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    borderRadius: DAY_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  brewed: { backgroundColor: colors.primaryContainer },
  today: { borderWidth: 2, borderColor: colors.accent },
  selected: { borderWidth: 0, backgroundColor: colors.primary },
}));
