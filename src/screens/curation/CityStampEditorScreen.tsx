import { useTranslation } from 'react-i18next';
import { findCity } from '../../../domain/map/cities';
import { CityStampForm } from '../../components/curation/CityStampForm';
import { CuratorGate } from '../../components/curation/CuratorGate';
import { ResourceView } from '../../components/shell/ResourceView';
import { DetailSkeleton } from '../../components/ui/DetailSkeleton';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useCuratedStamps } from '../../hooks/passport/useCuratedStamps';
import type { ScreenProps } from '../../navigation/types';

export function CityStampEditorScreen({
  route,
}: ScreenProps<'CityStampEditor'>) {
  const { citySlug } = route.params;
  const { t } = useTranslation();
  const { formatCity } = useFormatters();
  const city = findCity(citySlug);
  const resource = useCuratedStamps([citySlug]);

  return (
    <CuratorGate>
      {city && resource.data ? (
        <CityStampForm city={city} curatedStamp={resource.data[0]} />
      ) : (
        <Screen
          header={
            <ScreenHeader
              title={city && formatCity(city)}
              navigationIcon="close"
            />
          }
        >
          <ResourceView resource={resource} skeleton={<DetailSkeleton />}>
            {() => <EmptyState illustration="search" title={t('noResults')} />}
          </ResourceView>
        </Screen>
      )}
    </CuratorGate>
  );
}
