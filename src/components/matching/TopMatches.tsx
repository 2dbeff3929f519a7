import { useTranslation } from 'react-i18next';
import { useBeanMatch } from '../../hooks/matching/useBeanMatch';
import { useTasteProfile } from '../../hooks/matching/useTasteProfile';
import { useTopBeans } from '../../hooks/matching/useTopBeans';
import { ResourceView } from '../shell/ResourceView';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeader } from '../ui/SectionHeader';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { BestMatchCard } from './BestMatchCard';
import { LabBeanRow } from './LabBeanRow';
import { BeanCardSkeleton } from './LabSkeleton';

const TOP_MATCH_COUNT = 3;

export function TopMatches() {
  const { t } = useTranslation('matching');
  const { resource } = useTasteProfile();
  const [bestBean = null, ...otherBeans] = useTopBeans(TOP_MATCH_COUNT);
  const bestMatch = useBeanMatch(bestBean);
  const skeleton = (
    <SkeletonGroup>
      <BeanCardSkeleton isHero />
      <BeanCardSkeleton />
    </SkeletonGroup>
  );

  return (
    <ResourceView resource={resource} skeleton={skeleton} isCompact>
      {() =>
        bestMatch ? (
          <>
            <SectionHeader title={t('questionnaire.topMatches')} />
            <BestMatchCard match={bestMatch} />
            {otherBeans.map(bean => (
              <LabBeanRow key={bean.id} bean={bean} isScored />
            ))}
          </>
        ) : (
          <EmptyState
            illustration="beans"
            title={t('lab.empty.all.title')}
            message={t('lab.empty.all.message')}
            isCompact
          />
        )
      }
    </ResourceView>
  );
}
