import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { computeBrewRatio } from '../../../domain/brewing/brewRatio';
import { parseDecimal } from '../../../domain/shared/parseDecimal';
import type { ShotForm } from '../../hooks/dialIn/useShotForm';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { SectionHeader } from '../ui/SectionHeader';

/** The form's heading, with the ratio of the entered dose and yield if both are positive. */
export function NextShotHeader({ form: { control } }: { form: ShotForm }) {
  const { t } = useTranslation('dialIn');
  const { formatRatio } = useFormatters();
  const [doseG = 0, yieldG = 0] = useWatch({
    control,
    name: ['doseG', 'yieldG'],
  }).map(parseDecimal);

  return (
    <SectionHeader
      title={t('nextShot')}
      detail={
        doseG > 0 && yieldG > 0
          ? formatRatio(computeBrewRatio({ doseG, yieldG }))
          : undefined
      }
    />
  );
}
