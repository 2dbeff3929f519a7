import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { VisitRating } from '../../../domain/checkIn/schemas';
import { VISIT_HIGHLIGHTS } from '../../../domain/checkIn/types';
import { MultiChoiceChips } from '../forms/MultiChoiceChips';

export function HighlightField({ control }: { control: Control<VisitRating> }) {
  const { t } = useTranslation('checkIn');
  const { field } = useController({ control, name: 'highlights' });

  return (
    <MultiChoiceChips
      label={t('rate.highlights')}
      options={VISIT_HIGHLIGHTS}
      getOptionLabel={highlight => t(`highlights.${highlight}`)}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
