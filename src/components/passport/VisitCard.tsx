import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import {
  canAddPhoto,
  canRateVisit,
} from '../../../domain/checkIn/checkInRules';
import type { Visit } from '../../../domain/checkIn/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { RatingDetails } from '../checkIn/RatingDetails';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { StarRating } from '../ui/StarRating';
import { AddVisitPhotoButton } from './AddVisitPhotoButton';
import { TimelineEntry } from './TimelineEntry';

export function VisitCard({ visit }: { visit: Visit }) {
  const { t } = useTranslation(['passport', 'checkIn']);
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const now = Date.now();

  return (
    <TimelineEntry
      label={joinDetails(
        formatDate(visit.createdAt, { weekday: 'short' }),
        !visit.isCounted && t('city.repeat'),
      )}
    >
      <Card gap="sm">
        <Row justify="space-between" isWrapping>
          <AppText variant="titleMedium">{visit.venueName}</AppText>
          {visit.rating !== null && <StarRating rating={visit.rating} />}
        </Row>
        <RatingDetails rating={visit} />
        {canRateVisit(visit, now) && (
          <Row>
            <Button
              variant="tonal"
              size="small"
              icon={Star}
              label={t('checkIn:result.rate')}
              onPress={() =>
                navigation.navigate('RateVisit', {
                  venueId: visit.venueId,
                  visitId: visit.id,
                })
              }
            />
          </Row>
        )}
        {canAddPhoto(visit, now) && (
          <AddVisitPhotoButton key={visit.id} visit={visit} />
        )}
      </Card>
    </TimelineEntry>
  );
}
