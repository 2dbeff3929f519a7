import type { Bean } from '../../../domain/beans/types';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useTasteProfile } from '../../hooks/matching/useTasteProfile';
import { useWantedBean } from '../../hooks/matching/useWantedBean';
import { useBeanVenues } from '../../hooks/venues/useBeanVenues';
import { BeanTerms } from '../glossary/BeanTerms';
import { BeanRatingCard } from '../matching/BeanRatingCard';
import { BeanTasteCard } from '../matching/BeanTasteCard';
import { WantAlertCard } from '../matching/WantAlertCard';
import { WantButton } from '../matching/WantButton';
import { OfflineBanner } from '../shell/OfflineBanner';
import { ReadErrorBanner } from '../shell/ReadErrorBanner';
import { ButtonRow } from '../ui/ButtonRow';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { BeanHero } from './BeanHero';
import { BeanVenuesSection } from './BeanVenuesSection';
import { LogBrewButton } from './LogBrewButton';

export function CatalogBeanDetail({ bean }: { bean: Bean }) {
  const venues = useBeanVenues([bean.id]);
  const isWanted = useWantedBean(bean).wantedBean !== undefined;
  const pullToRefresh = usePullToRefresh(venues, useTasteProfile().resource);

  return (
    <Screen
      {...pullToRefresh}
      header={<ScreenHeader title={bean.name} />}
      hero={<BeanHero bean={bean} />}
      footer={
        <ButtonRow>
          <WantButton bean={bean} />
          <LogBrewButton beanId={bean.id} />
        </ButtonRow>
      }
    >
      {venues.data ? <ReadErrorBanner resource={venues} /> : <OfflineBanner />}
      <BeanTasteCard bean={bean} />
      <BeanRatingCard bean={bean} />
      <WantAlertCard bean={bean} />
      <BeanVenuesSection beanId={bean.id} isWanted={isWanted} venues={venues} />
      <BeanTerms bean={bean} />
    </Screen>
  );
}
