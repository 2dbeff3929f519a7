import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { VisitRating } from '../../../domain/checkIn/schemas';
import type { Venue } from '../../../domain/venues/types';
import { SCREEN_PADDING, SPACING } from '../../theme/metrics';
import { Storefront } from '../artwork/Storefront';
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

const STOREFRONT_HEIGHT = 116;

interface ScoreFieldProps {
  control: Control<VisitRating>;
  venue: Venue;
}

export function ScoreField({ control, venue }: ScoreFieldProps) {
  const { t } = useTranslation('checkIn');
  const { width } = useSafeAreaFrame();
  const { field } = useController({ control, name: 'score' });
  const scoreName = SCORE_NAMES[field.value - 1];

  return (
    <Card isHero padding="none" style={styles.card}>
      <Storefront
        venueId={venue.id}
        kind={venue.kind}
        attributes={venue.attributes}
        width={width - 2 * SCREEN_PADDING}
        height={STOREFRONT_HEIGHT}
      />
      <Stack gap="xxs" align="center" style={styles.content}>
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

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
