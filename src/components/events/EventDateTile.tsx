import { StyleSheet, View } from 'react-native';
import type { CoffeeEvent } from '../../../domain/events/types';
import { getLocalDate } from '../../../domain/shared/localDate';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { RADIUS } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { EVENT_KIND_TONES } from './eventTones';

export function EventDateTile({
  event,
  size,
}: {
  event: CoffeeEvent;
  size: number;
}) {
  const { formatDateParts } = useFormatters();
  const { startsAt, timeZone } = event;
  const dayOfMonth = Number(getLocalDate(startsAt, timeZone).slice(-2));

  return (
    <View aria-hidden>
      <Card
        tone={EVENT_KIND_TONES[event.kind]}
        padding="xs"
        gap="none"
        style={[styles.tile, { minWidth: size, minHeight: size }]}
      >
        <AppText variant="overline">
          {formatDateParts(startsAt, { month: 'short', timeZone })}
        </AppText>
        <AppText variant="headlineSmall">{dayOfMonth}</AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.medium,
  },
});
