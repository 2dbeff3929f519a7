import { xor } from 'es-toolkit';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { VisitRating } from '../../../domain/checkIn/schemas';
import { VISIT_HIGHLIGHTS } from '../../../domain/checkIn/types';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Field } from '../ui/Field';

export function HighlightField({ control }: { control: Control<VisitRating> }) {
  const { t } = useTranslation('checkIn');
  const { field } = useController({ control, name: 'highlights' });

  return (
    <Field label={t('rate.highlights')}>
      <ChipRow isWrapping>
        {VISIT_HIGHLIGHTS.map(highlight => (
          <Chip
            key={highlight}
            label={t(`highlights.${highlight}`)}
            isSelected={field.value.includes(highlight)}
            onPress={() => field.onChange(xor(field.value, [highlight]))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
