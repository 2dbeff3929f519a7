import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { computeJournalOverview } from '../../../../domain/journal/journalOverview';
import type { BrewEntry } from '../../../../domain/journal/types';
import { useBeanCatalog } from '../../../hooks/beans/useBeanCatalog';
import { useBrewLabels } from '../../../hooks/journal/useBrewLabels';
import { BeanArtwork } from '../../beans/BeanArtwork';
import { SectionHeader } from '../../ui/SectionHeader';
import { RankingList } from './RankingList';
import { RatingTrendCard } from './RatingTrendCard';

export function JournalOverviewSection({ entries }: { entries: BrewEntry[] }) {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const { beansById } = useBeanCatalog();
  const { getBeanLabel, getMethodLabel } = useBrewLabels();
  const { topBeans, topMethods, topRecipes, ratingTrend } = useMemo(
    () => computeJournalOverview(entries),
    [entries],
  );
  if (
    topBeans.length + topMethods.length === 0 &&
    ratingTrend.points.length < 2
  ) {
    return null;
  }

  function renderBeanArtwork({ beanId }: BrewEntry) {
    const bean = beanId === null ? undefined : beansById.get(beanId);
    return bean && <BeanArtwork bean={bean} width={40} />;
  }

  return (
    <>
      <SectionHeader
        title={t('insights.overviewTitle')}
        detail={t('brewCount', { count: entries.length })}
      />
      <RatingTrendCard trend={ratingTrend} />
      <RankingList
        title={t('insights.topBeans')}
        groups={topBeans}
        getLabel={getBeanLabel}
        renderArtwork={renderBeanArtwork}
        onPress={({ beanId }) => navigation.navigate('Journal', { beanId })}
      />
      <RankingList
        title={t('insights.topMethods')}
        groups={topMethods}
        getLabel={entry => getMethodLabel(entry.method)}
        onPress={({ method }) => navigation.navigate('Journal', { method })}
      />
      <RankingList
        title={t('insights.topRecipes')}
        groups={topRecipes}
        getLabel={entry => entry.recipeTitle ?? t('fields.recipeTitle')}
        onPress={({ recipeId }) =>
          recipeId && navigation.navigate('Recipe', { recipeId })
        }
      />
    </>
  );
}
