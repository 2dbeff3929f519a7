import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import type { BrewMethod } from '../../../../domain/brewing/brewMethods';
import {
  addLocalDays,
  type LocalDate,
} from '../../../../domain/shared/localDate';
import { useBrewLabels } from '../../../hooks/journal/useBrewLabels';
import type { StreakStatus } from '../../../hooks/journal/useStreak';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { DISABLED_OPACITY } from '../../../theme/metrics';
import { BrewMethodTile } from '../../artwork/BrewMethodTile';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';

const TILE_SIZE = 32;
const TILE_RADIUS = 9;
const CONNECTOR_HEIGHT = 4;
const MAX_FONT_SCALE = 1.4;

interface CalendarDayProps {
  localDate: LocalDate;
  streak: StreakStatus;
  /** The method of the day's best cup; undefined for a day without a brew. */
  method: BrewMethod | undefined;
  isSelected: boolean;
  onPress: () => void;
}

/** A line connects the tiles of consecutive brew days. */
export function CalendarDay({
  localDate,
  streak: { today, brewDates },
  method,
  isSelected,
  onPress,
}: CalendarDayProps) {
  const styles = useStyles();
  const { describeDay } = useBrewLabels();
  const hasBrew = method !== undefined;
  const isEmptyToday = localDate === today && !hasBrew;
  const isDisabled = localDate > today && !hasBrew;
  const isConnectedTo = (dayOffset: number) =>
    hasBrew && brewDates.has(addLocalDays(localDate, dayOffset));

  return (
    <Touchable
      aria-label={describeDay(localDate, hasBrew)}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.cell, isDisabled && styles.disabled]}
    >
      <View style={styles.tileRow}>
        <View
          style={[styles.connector, isConnectedTo(-1) && styles.connected]}
        />
        <View
          style={[
            styles.tile,
            isSelected && styles.selectedTile,
            isEmptyToday && !isSelected && styles.emptyToday,
          ]}
        >
          {hasBrew && <BrewMethodTile method={method} size={TILE_SIZE} />}
          {isEmptyToday && <View style={styles.todayDot} />}
        </View>
        <View
          style={[styles.connector, isConnectedTo(1) && styles.connected]}
        />
      </View>
      <View style={[styles.number, isSelected && styles.selectedNumber]}>
        <AppText
          variant={hasBrew || isSelected ? 'labelMedium' : 'bodySmall'}
          color={isSelected ? 'onPrimary' : undefined}
          isMuted={!hasBrew}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {parseISO(localDate).getDate()}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  cell: { flex: 1, alignItems: 'center', gap: 3, paddingTop: spacing.sm },
  disabled: { opacity: DISABLED_OPACITY },
  tileRow: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
  connector: { flex: 1, height: CONNECTOR_HEIGHT },
  connected: { backgroundColor: colors.accent },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: TILE_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceContainerHigh,
  },
  selectedTile: { zIndex: 1, boxShadow: `0px 0px 0px 2px ${colors.primary}` },
  emptyToday: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
  todayDot: {
    padding: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
  number: {
    minWidth: TILE_SIZE,
    alignItems: 'center',
    borderRadius: radius.full,
  },
  selectedNumber: { backgroundColor: colors.primary },
}));
