import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  listTopHighlights,
  type RatingAggregates,
} from '../../../domain/checkIn/venueRatings';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StarRating } from '../ui/StarRating';
import { Tag } from '../ui/Tag';
import { HIGHLIGHT_ICONS } from './highlightIcons';

const MAX_HIGHLIGHT_COUNT = 3;

export function RatingSummary({
  aggregates,
}: {
  aggregates: RatingAggregates;
}) {
  const { t } = useTranslation(['checkIn', 'common']);
  const { formatRating } = useFormatters();
  const { ratingAvg, ratingCount, ratingDistribution } = aggregates;
  const rows = ratingDistribution
    .map((count, index) => ({ count, score: index + 1 }))
    .reverse();
  const topHighlights = listTopHighlights(aggregates).slice(
    0,
    MAX_HIGHLIGHT_COUNT,
  );

  return (
    <Card>
      <Row gap="xl">
        <Stack gap="xs" align="center">
          <AppText variant="headlineLarge">{formatRating(ratingAvg)}</AppText>
          <StarRating rating={ratingAvg} />
          <AppText variant="bodySmall" isMuted>
            {t('reviews.ratingCount', { count: ratingCount })}
          </AppText>
        </Stack>
        <Stack gap="xxs" isExpanded>
          {rows.map(({ score, count }) => (
            <Row
              key={score}
              accessible
              aria-label={t('reviews.distributionRow', {
                stars: t('common:stars', { count: score }),
                ratings: t('reviews.ratingCount', { count }),
              })}
            >
              <AppText variant="bodySmall" isMuted style={styles.score}>
                {score}
              </AppText>
              <ProgressBar
                progress={count / ratingCount}
                color="star"
                height={6}
                isExpanded
              />
            </Row>
          ))}
        </Stack>
      </Row>
      {topHighlights.length > 0 && (
        <Row gap="xs" isWrapping>
          {topHighlights.map(({ highlight, count }) => (
            <Tag
              key={highlight}
              tone="secondary"
              icon={HIGHLIGHT_ICONS[highlight]}
              label={t('reviews.highlightCount', {
                highlight: t(`highlights.${highlight}`),
                reviewCount: count,
              })}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ score: { fontVariant: ['tabular-nums'] } });
