import { xor } from 'es-toolkit';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { VisitRating } from '../../../domain/checkIn/schemas';
import { VISIT_HIGHLIGHTS } from '../../../domain/checkIn/types';
import { IconChoiceTile } from '../forms/IconChoiceTile';
import { Field } from '../ui/Field';
import { Row } from '../ui/Row';
import { HIGHLIGHT_ICONS } from './highlightIcons';

const HIGHLIGHT_TONES = {
  coffee: 'primary',
  service: 'accent',
  space: 'tertiary',
  value: 'secondary',
} as const;

export function HighlightField({ control }: { control: Control<VisitRating> }) {
  const { t } = useTranslation('checkIn');
  const { field } = useController({ control, name: 'highlights' });

  return (
    <Field label={t('rate.highlights')}>
      <Row isWrapping>
        {VISIT_HIGHLIGHTS.map(highlight => (
          <IconChoiceTile
            key={highlight}
            role="button"
            label={t(`highlights.${highlight}`)}
            icon={HIGHLIGHT_ICONS[highlight]}
            tone={HIGHLIGHT_TONES[highlight]}
            isSelected={field.value.includes(highlight)}
            onPress={() => field.onChange(xor(field.value, [highlight]))}
          />
        ))}
      </Row>
    </Field>
  );
}
