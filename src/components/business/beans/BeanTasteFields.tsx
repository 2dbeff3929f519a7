import { isEqual, mapValues, upperFirst } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { estimateTasteAttributes } from '../../../../domain/beans/estimateTasteAttributes';
import {
  INTENSITIES,
  SENSORY_AXES,
  type SensoryAxis,
} from '../../../../domain/beans/types';
import type { BeanForm } from '../../../hooks/business/useBeanEditor';
import { joinDetails } from '../../../utils/joinDetails';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';

/** Each axis follows the proposal until it is set. */
export function BeanTasteFields({
  form: { control, setValue },
}: {
  form: BeanForm;
}) {
  const { t } = useTranslation(['business', 'matching']);
  const [notes, process, roast, acidity, body, sweetness] = useWatch({
    control,
    name: ['notes', 'process', 'roast', 'acidity', 'body', 'sweetness'],
  });
  const proposal = estimateTasteAttributes({ notes, process, roast });
  const values = mapValues(
    { acidity, body, sweetness },
    (value, axis) => value ?? proposal[axis],
  );

  function restoreProposal(): void {
    SENSORY_AXES.forEach(axis => setValue(axis, null, { shouldDirty: true }));
  }

  function renderAxis(axis: SensoryAxis) {
    const name = upperFirst(t(`matching:attributes.${axis}`));
    return (
      <Field
        key={axis}
        label={joinDetails(
          name,
          t(`matching:descriptors.${axis}.${values[axis]}`),
        )}
      >
        <SegmentedControl
          accessibilityLabel={name}
          options={INTENSITIES.map(value => ({ value, label: String(value) }))}
          value={values[axis]}
          onChange={value => setValue(axis, value, { shouldDirty: true })}
        />
      </Field>
    );
  }

  return (
    <Card>
      <SectionHeader
        title={t('bean.taste')}
        action={
          isEqual(values, proposal)
            ? undefined
            : { label: t('bean.useProposal'), onPress: restoreProposal }
        }
      />
      <AppText isMuted>{t('bean.tasteHint')}</AppText>
      {SENSORY_AXES.map(renderAxis)}
    </Card>
  );
}
