import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import type { Venue, VenueStatus } from '../../../domain/venues/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import type { Tone } from '../../theme/tones';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StatRow } from '../ui/StatRow';
import { Tag } from '../ui/Tag';

const STATUS_TONES: Record<VenueStatus, Tone> = {
  submitted: 'secondary',
  vetted: 'tertiary',
  rejected: 'error',
  closed: 'error',
};

export function CuratedVenueSummary({ venue }: { venue: Venue }) {
  const { t } = useTranslation(['curation', 'business', 'venues']);
  const { formatCity, formatNumber, formatRating } = useFormatters();
  const { status, ratingCount } = venue;
  const ratingStat =
    ratingCount > 0
      ? {
          value: formatRating(venue.ratingAvg),
          label: t('venues:ratingCount', { count: ratingCount }),
        }
      : {
          value: formatNumber(0),
          label: t('business:statistics.metrics.ratingCount'),
        };

  return (
    <>
      <Stack gap="xs">
        <AppText variant="overline">{t('listed.tools')}</AppText>
        <AppText variant="headlineLarge" role="heading">
          {venue.name}
        </AppText>
        <AppText isMuted>
          {joinDetails(
            t(`venues:kinds.${venue.kind}`),
            venue.address,
            formatCity(venue),
          )}
        </AppText>
      </Stack>
      <Row isWrapping>
        <Tag
          tone={STATUS_TONES[status]}
          label={t(`venues:suggestions.statuses.${status}`)}
        />
        {venue.ownerIds.length === 0 && (
          <Tag icon={KeyRound} label={t('claims.noneApproved')} />
        )}
      </Row>
      <Card tone="primary">
        <StatRow
          stats={[
            ratingStat,
            {
              value: formatNumber(venue.barSummary.length),
              label: t('venues:bar.title'),
            },
            {
              value: formatNumber(venue.postCount),
              label: t('business:statistics.metrics.postCount'),
            },
          ]}
        />
      </Card>
    </>
  );
}
