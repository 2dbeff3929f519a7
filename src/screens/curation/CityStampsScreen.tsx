import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IntroCard } from '../../components/business/IntroCard';
import { CityStampGrid } from '../../components/curation/CityStampGrid';
import { CuratorGate } from '../../components/curation/CuratorGate';
import { CityPickerSheet } from '../../components/map/CityPickerSheet';
import { ReadErrorBanner } from '../../components/shell/ReadErrorBanner';
import { ResourceView } from '../../components/shell/ResourceView';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { SkeletonGroup } from '../../components/ui/SkeletonGroup';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useVenueCities } from '../../hooks/map/useVenueCities';

export function CityStampsScreen() {
  const { t } = useTranslation(['curation', 'venues']);
  const { navigate } = useNavigation();
  const resource = useVenueCities();
  const refreshProps = usePullToRefresh(resource);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const skeleton = (
    <SkeletonGroup>
      <Skeleton height={104} radius="extraLarge" />
      <Skeleton height={300} radius="extraLarge" />
    </SkeletonGroup>
  );

  return (
    <CuratorGate title={t('stamps.title')} skeleton={skeleton}>
      <Screen
        {...refreshProps}
        header={<ScreenHeader title={t('stamps.title')} />}
        footer={
          <Button
            icon={Search}
            label={t('venues:suggest.chooseCity')}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      >
        {resource.data && <ReadErrorBanner resource={resource} />}
        <ResourceView resource={resource} skeleton={skeleton}>
          {cities =>
            cities.length > 0 ? (
              <>
                <IntroCard illustration="passport" message={t('stamps.hint')} />
                <CityStampGrid cities={cities} />
              </>
            ) : (
              <EmptyState
                illustration="passport"
                title={t('stamps.emptyTitle')}
                message={t('stamps.hint')}
              />
            )
          }
        </ResourceView>
        {isPickerOpen && (
          <CityPickerSheet
            onSelect={city =>
              navigate('CityStampEditor', { citySlug: city.slug })
            }
            onClose={() => setIsPickerOpen(false)}
          />
        )}
      </Screen>
    </CuratorGate>
  );
}
