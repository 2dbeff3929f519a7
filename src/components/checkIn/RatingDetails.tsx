import { useTranslation } from 'react-i18next';
import type { VenueReview } from '../../../domain/checkIn/types';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MediaImage } from '../shell/MediaImage';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import { HIGHLIGHT_ICONS } from './highlightIcons';

interface RatingDetailsProps {
  rating: Pick<VenueReview, 'comment' | 'highlights' | 'photoUrl'>;
  maxCommentLineCount?: number;
}

export function RatingDetails({
  rating: { comment, highlights, photoUrl },
  maxCommentLineCount,
}: RatingDetailsProps) {
  const { t } = useTranslation('checkIn');
  const styles = useStyles();

  return (
    <>
      {!!comment && (
        <AppText numberOfLines={maxCommentLineCount}>{comment}</AppText>
      )}
      {!!photoUrl && (
        <MediaImage
          url={photoUrl}
          accessible
          accessibilityLabel={t('photo.label')}
          style={styles.photo}
        />
      )}
      {highlights.length > 0 && (
        <Row gap="xs" isWrapping>
          {highlights.map(highlight => (
            <Tag
              key={highlight}
              icon={HIGHLIGHT_ICONS[highlight]}
              label={t(`highlights.${highlight}`)}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  photo: {
    aspectRatio: 16 / 10,
    borderRadius: radius.medium,
    backgroundColor: colors.surfaceContainer,
  },
}));
