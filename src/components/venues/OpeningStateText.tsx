import { getOpeningState } from '../../../domain/venues/openingHours';
import type { Venue } from '../../../domain/venues/types';
import { useNow } from '../../hooks/time/useNow';
import { useOpeningHoursText } from '../../hooks/venues/useOpeningHoursText';
import { AppText, type AppTextProps } from '../ui/AppText';

export function OpeningStateText({
  venue,
  ...textProps
}: { venue: Venue } & AppTextProps) {
  const now = useNow();
  const { describeOpeningState } = useOpeningHoursText();
  const { text, color } = describeOpeningState(
    getOpeningState(venue.openingHours, venue.timeZone, new Date(now)),
  );
  return (
    <AppText variant="labelLarge" color={color} {...textProps}>
      {text}
    </AppText>
  );
}
