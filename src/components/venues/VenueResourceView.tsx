import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Venue } from '../../../domain/venues/types';
import type { Resource } from '../../hooks/data/resource';
import { ResourceView } from '../shell/ResourceView';
import { DetailSkeleton } from '../ui/DetailSkeleton';
import { EmptyState } from '../ui/EmptyState';

interface VenueResourceViewProps {
  resource: Resource<Venue | null>;
  skeleton?: ReactNode;
  children: (venue: Venue) => ReactNode;
}

/** Renders `children` for a visible venue, and otherwise its loading, error or missing state. */
export function VenueResourceView({
  resource,
  skeleton = <DetailSkeleton />,
  children,
}: VenueResourceViewProps) {
  const { t } = useTranslation('venues');
  const navigation = useNavigation();

  return (
    <ResourceView resource={resource} skeleton={skeleton}>
      {venue =>
        venue ? (
          children(venue)
        ) : (
          <EmptyState
            illustration="map"
            title={t('missing.title')}
            message={t('missing.message')}
            action={{
              label: t('missing.action'),
              onPress: () =>
                navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
            }}
          />
        )
      }
    </ResourceView>
  );
}
