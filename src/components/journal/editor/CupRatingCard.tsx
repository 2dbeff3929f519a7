import { memo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../context/ServicesContext';
import type { BrewForm } from '../../../hooks/journal/useBrewForm';
import { useBrewLabels } from '../../../hooks/journal/useBrewLabels';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Stack } from '../../ui/Stack';
import { StarRatingInput } from '../../ui/StarRatingInput';

function CupRatingCardView({ form }: { form: BrewForm }) {
  const { t } = useTranslation('journal');
  const { haptics } = useServices();
  const { getVerdict } = useBrewLabels();
  const { field } = useController({ control: form.control, name: 'rating' });

  function handleChange(rating: number): void {
    haptics.playFeedback('selection');
    field.onChange(rating);
  }

  return (
    <Card tone="primary" isHero padding="lg">
      <Stack gap="xs" align="center">
        <AppText variant="titleLarge" align="center" aria-live="polite">
          {getVerdict(field.value) ?? t('editor.ratingQuestion')}
        </AppText>
        <StarRatingInput
          label={t('editor.ratingQuestion')}
          value={field.value}
          onChange={handleChange}
          size={40}
        />
      </Stack>
    </Card>
  );
}

export const CupRatingCard = memo(CupRatingCardView);
