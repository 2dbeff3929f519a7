import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import type { VenueReview } from '../../../domain/checkIn/types';
import { useUserId } from '../../hooks/auth/useUserId';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StarRating } from '../ui/StarRating';
import { RatingDetails } from './RatingDetails';

interface ReviewCardProps {
  review: VenueReview;
  maxCommentLineCount?: number;
  onReport: (review: VenueReview) => void;
}

export function ReviewCard({
  review,
  maxCommentLineCount,
  onReport,
}: ReviewCardProps) {
  const { t } = useTranslation(['common', 'threads']);
  const { formatRelativeTime } = useFormatters();
  const userId = useUserId();
  const { authorId, authorName } = review;
  const isOwnReview = userId !== null && authorId === userId;

  return (
    <Card gap="sm">
      <Row gap="md">
        <Avatar name={authorName} userId={authorId} size={40} />
        <Stack gap="xxs" isExpanded>
          <AppText variant="labelLarge" numberOfLines={1}>
            {authorId === null ? t('threads:post.deletedUser') : authorName}
          </AppText>
          <Row isWrapping>
            <StarRating rating={review.rating} size={14} />
            <AppText variant="bodySmall" isMuted>
              {formatRelativeTime(review.createdAt)}
            </AppText>
          </Row>
        </Stack>
        {!isOwnReview && (
          <IconButton
            icon={Ellipsis}
            variant="text"
            size={32}
            label={t('moreActions')}
            onPress={() => onReport(review)}
          />
        )}
      </Row>
      <RatingDetails
        rating={review}
        maxCommentLineCount={maxCommentLineCount}
      />
    </Card>
  );
}
