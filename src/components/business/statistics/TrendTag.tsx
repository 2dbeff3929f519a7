import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import { Tag } from '../../ui/Tag';

/** Renders nothing without a change, or without a previous total to compare with. */
export function TrendTag({ trend }: { trend: number | undefined }) {
  const { t } = useTranslation('business');
  const { formatNumber } = useFormatters();

  if (!trend) {
    return null;
  }
  const isRising = trend > 0;
  const percent = formatNumber(Math.abs(trend), { style: 'percent' });

  return (
    <View
      accessible
      role="img"
      aria-label={t(isRising ? 'statistics.trendUp' : 'statistics.trendDown', {
        percent,
      })}
    >
      <Tag
        label={percent}
        icon={isRising ? TrendingUp : TrendingDown}
        tone={isRising ? 'tertiary' : 'neutral'}
      />
    </View>
  );
}
