import { useTranslation } from 'react-i18next';
import {
  TARGET_RATIO,
  TARGET_TIME_RANGE_S,
} from '../../../domain/dialIn/suggestDialIn';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { BrewMethodTile } from '../artwork/BrewMethodTile';
import { AdviceCard } from './AdviceCard';

/** Takes the suggestion's position before the first shot. */
export function TargetCard() {
  const { t } = useTranslation('dialIn');
  const { formatRatio } = useFormatters();

  return (
    <AdviceCard
      tone="primary"
      leading={<BrewMethodTile method="espresso" size={56} />}
      overline={t('intro.overline')}
      title={t('intro.title', {
        ...TARGET_TIME_RANGE_S,
        ratio: formatRatio(TARGET_RATIO),
      })}
      explanation={t('intro.message')}
    />
  );
}
