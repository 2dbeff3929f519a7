import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { computeJournalTotals } from '../../../../domain/journal/journalOverview';
import type { BrewEntry } from '../../../../domain/journal/types';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import { Card } from '../../ui/Card';
import { SectionHeader } from '../../ui/SectionHeader';
import { StatRow } from '../../ui/StatRow';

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
  const stats = [
    {
      value: t('dayCount', { count: longestStreakDays }),
      label: t('streak.longest'),
    },
    { value: formatNumber(beanCount), label: t('tab.beansTried') },
    { value: formatRating(averageRating), label: t('tab.averageRating') },
  ];
  return (
    <>
      <SectionHeader title={t('tab.statsTitle')} />
      <Card tone="neutral">
        <StatRow stats={stats} />
      </Card>
    </>
  );
}
