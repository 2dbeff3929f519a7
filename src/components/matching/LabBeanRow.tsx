import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import type { AnyBean } from '../../../domain/beans/types';
import type { Venue } from '../../../domain/venues/types';
import { useDistanceText } from '../../hooks/map/useDistanceText';
import { useBeanMatch } from '../../hooks/matching/useBeanMatch';
import type { ViewDetail } from '../../hooks/matching/useLabView';
import { useMatchText } from '../../hooks/matching/useMatchText';
import { joinDetails } from '../../utils/joinDetails';
import { BeanListItem } from '../beans/BeanListItem';
import { StarRating } from '../ui/StarRating';
import { Tag } from '../ui/Tag';

interface LabBeanRowProps extends ViewDetail {
  bean: AnyBean;
  /** Shows the score and its explanation. */
  isScored: boolean;
}

function LabBeanRowView({
  bean,
  isScored,
  nearestVenue,
  ratingScore,
}: LabBeanRowProps) {
  const navigation = useNavigation();
  const { summarizeMatch } = useMatchText();
  const match = useBeanMatch(isScored ? bean : null);

  return (
    <BeanListItem
      bean={bean}
      score={match?.score}
      description={match ? summarizeMatch(match.explanation) : undefined}
      onPress={() => navigation.navigate('Bean', { beanId: bean.id })}
    >
      {nearestVenue && <VenueTag venue={nearestVenue} />}
      {ratingScore !== undefined && (
        <StarRating rating={ratingScore} size={14} />
      )}
    </BeanListItem>
  );
}

function VenueTag({ venue }: { venue: Venue }) {
  const distanceText = useDistanceText(venue);
  return (
    <Tag
      icon={MapPin}
      tone="secondary"
      label={joinDetails(venue.name, distanceText)}
    />
  );
}

export const LabBeanRow = memo(LabBeanRowView);
