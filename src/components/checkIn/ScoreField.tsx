import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { VisitRating } from '../../../domain/checkIn/schemas';
import type { Venue } from '../../../domain/venues/types';
import { AppText } from '../ui/AppText';
import { Stack } from '../ui/Stack';
import { StarRatingInput } from '../ui/StarRatingInput';
import { VenueStorefrontCard } from '../venues/VenueStorefrontCard';

const SCORE_NAMES = [
  'poor',
  'fair',
  'good',
  'veryGood',
  'outstanding',
] as const;

interface ScoreFieldProps {
  control: Control<VisitRating>;
  venue: Venue;
}

export function ScoreField({ control, venue }: ScoreFieldProps) {
  const { t } = useTranslation('checkIn');
  const { field } = useController({ control, name: 'score' });
  const scoreName = SCORE_NAMES[field.value - 1];

  return (
    <VenueStorefrontCard venue={venue}>
      <Stack gap="xxs" align="center">
        <AppText variant="headlineSmall" role="heading" align="center">
          {t('rate.score')}
        </AppText>
        <StarRatingInput
          label={t('rate.score')}
          value={field.value}
          onChange={field.onChange}
          size={40}
        />
        <AppText
          variant="labelLarge"
          color={scoreName ? 'secondary' : 'onSurfaceVariant'}
        >
          {scoreName ? t(`rate.scoreNames.${scoreName}`) : t('rate.scoreHint')}
        </AppText>
      </Stack>
    </VenueStorefrontCard>
  );
}
