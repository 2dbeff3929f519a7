import { upperFirst } from 'es-toolkit';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { proposeIntervalAfter } from '../../../../domain/venues/editOpeningHours';
import { MAX_DAILY_INTERVAL_COUNT } from '../../../../domain/venues/schemas';
import type { OpeningInterval } from '../../../../domain/venues/types';
import { useOpeningHoursText } from '../../../hooks/venues/useOpeningHoursText';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Switch } from '../../ui/Switch';
import { ClockTimeButton } from './ClockTimeButton';

interface DayHoursEditorProps {
  weekday: number;
  intervals: OpeningInterval[];
  onOpen: () => void;
  onChange: (intervals: OpeningInterval[]) => void;
}

export function DayHoursEditor({
  weekday,
  intervals,
  onOpen,
  onChange,
}: DayHoursEditorProps) {
  const { t } = useTranslation('venues');
  const { formatWeekday } = useOpeningHoursText();
  const styles = useStyles();
  const labelValues = { weekday: upperFirst(formatWeekday(weekday)) };

  function changeInterval(
    changedIndex: number,
    times: Partial<OpeningInterval>,
  ): void {
    onChange(
      intervals.map((interval, index) =>
        index === changedIndex ? { ...interval, ...times } : interval,
      ),
    );
  }

  return (
    <Row
      align="flex-start"
      justify="space-between"
      isWrapping
      style={styles.day}
    >
      <Switch
        label={labelValues.weekday}
        value={intervals.length > 0}
        onChange={isOpen => (isOpen ? onOpen() : onChange([]))}
      >
        <AppText variant="labelLarge" style={styles.weekday}>
          {upperFirst(formatWeekday(weekday, 'short'))}
        </AppText>
      </Switch>
      <Stack gap="sm" justify="center" style={styles.intervals}>
        {intervals.length === 0 && (
          <AppText isMuted>{t('hours.closed')}</AppText>
        )}
        {intervals.map((interval, index) => (
          <Row key={index} gap="xxs">
            <ClockTimeButton
              label={t('hours.opensAt', labelValues)}
              value={interval.opensAt}
              onChange={opensAt => changeInterval(index, { opensAt })}
            />
            <Icon icon={Minus} size={10} isMuted />
            <ClockTimeButton
              label={t('hours.closesAt', labelValues)}
              value={interval.closesAt}
              onChange={closesAt => changeInterval(index, { closesAt })}
            />
            {intervals.length < MAX_DAILY_INTERVAL_COUNT ? (
              <IconButton
                variant="text"
                size={36}
                icon={Plus}
                label={t('hours.addInterval', labelValues)}
                onPress={() =>
                  onChange([interval, proposeIntervalAfter(interval)])
                }
              />
            ) : (
              <IconButton
                variant="text"
                size={36}
                icon={X}
                label={t('hours.removeInterval', labelValues)}
                onPress={() =>
                  onChange(intervals.filter(other => other !== interval))
                }
              />
            )}
          </Row>
        ))}
      </Stack>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  day: {
    rowGap: 0,
    paddingLeft: spacing.xs,
    paddingVertical: spacing.xxs,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  weekday: { minWidth: 34 },
  intervals: {
    alignSelf: 'stretch',
    marginLeft: 'auto',
    paddingVertical: spacing.sm,
  },
}));
