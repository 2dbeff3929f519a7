import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { VisitRating } from '../../../domain/checkIn/schemas';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Stack } from '../ui/Stack';
import { StarRatingInput } from '../ui/StarRatingInput';

const SCORE_NAMES = [
  'poor',
  'fair',
  'good',
  'veryGood',
  'outstanding',
] as const;

export function ScoreField({ control }: { control: Control<VisitRating> }) {
  const { t } = useTranslation('checkIn');
  const { field } = useController({ control, name: 'score' });
  const scoreName = SCORE_NAMES[field.value - 1];

  return (
    <Card isHero padding="lg">
      <Stack gap="xs" align="center">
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
    </Card>
  );
}
