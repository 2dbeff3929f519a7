import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getDefaultStampMark } from '../../../domain/passport/stampDesigns';
import type { CityVenue } from '../../../domain/passport/summarizeCity';
import { useVenue } from '../../hooks/venues/useVenue';
import { VenueStampMark } from '../artwork/VenueStampMark';
import { Skeleton } from '../ui/Skeleton';
import { CaptionedArtwork } from './CaptionedArtwork';

const MARK_SIZE = 64;

export function CityVenueTile({ venueId, venueName, visitCount }: CityVenue) {
  const { t } = useTranslation('passport');
  const navigation = useNavigation();
  const { data: venue, errorReason } = useVenue(venueId);

  return (
    <CaptionedArtwork
      title={venue?.name ?? venueName}
      detail={t('visitCount', { count: visitCount })}
      onPress={() => navigation.navigate('Venue', { venueId })}
    >
      {venue === undefined && !errorReason ? (
        <Skeleton width={MARK_SIZE} height={MARK_SIZE} radius="full" />
      ) : (
        <VenueStampMark
          mark={venue?.stampMark ?? getDefaultStampMark(venueId)}
          size={MARK_SIZE}
        />
      )}
    </CaptionedArtwork>
  );
}
