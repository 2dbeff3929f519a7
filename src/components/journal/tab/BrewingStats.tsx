import Bean from 'lucide-react-native/icons/bean';
import Star from 'lucide-react-native/icons/star';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { computeJournalTotals } from '../../../../domain/journal/journalOverview';
import type { BrewEntry } from '../../../../domain/journal/types';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { StatTile } from '../../ui/StatTile';

interface BrewingStatsProps {
  entries: BrewEntry[];
  longestStreakDays: number;
}

export function BrewingStats({
  entries,
  longestStreakDays,
}: BrewingStatsProps) {
  const { t } = useTranslation('journal');
  const { formatNumber, formatRating } = useFormatters();
  const { beanCount, averageRating } = useMemo(
    () => computeJournalTotals(entries),
    [entries],
  );
  return (
    <>
      <SectionHeader title={t('tab.statsTitle')} />
      <Row>
        <StatTile
          icon={Trophy}
          value={formatNumber(longestStreakDays)}
          label={t('streak.longest')}
        />
        <StatTile
          icon={Bean}
          value={formatNumber(beanCount)}
          label={t('tab.beansTried')}
        />
        <StatTile
          icon={Star}
          value={formatRating(averageRating)}
          label={t('tab.averageRating')}
        />
      </Row>
    </>
  );
}
