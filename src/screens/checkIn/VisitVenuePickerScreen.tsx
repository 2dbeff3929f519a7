import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ResourceView } from '../../components/shell/ResourceView';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { PermissionDeniedState } from '../../components/ui/PermissionDeniedState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { VenueCard } from '../../components/venues/VenueCard';
import { VenueListItem } from '../../components/venues/VenueListItem';
import { useReplaceScreen } from '../../hooks/checkIn/useReplaceScreen';
import { usePermission } from '../../hooks/device/usePermission';
import { usePosition } from '../../hooks/device/usePosition';
import { useNearbyVenues } from '../../hooks/venues/useNearbyVenues';

const MAX_VENUE_COUNT = 8;

/** Asks which venue to rate when the scanner was not opened from one. */
export function VisitVenuePickerScreen() {
  const { t } = useTranslation('checkIn');
  const { requestPosition } = usePosition();
  const locationPermission = usePermission('location');
  const nearbyVenues = useNearbyVenues();
  const replaceScreen = useReplaceScreen();

  useEffect(() => {
    requestPosition();
  }, [requestPosition]);

  const header = (
    <ScreenHeader title={t('venuePicker.title')} navigationIcon="close" />
  );

  if (locationPermission.status === 'denied') {
    return (
      <Screen header={header}>
        <PermissionDeniedState
          illustration="location"
          title={t('failures.locationDenied.title')}
          message={t('failures.locationDenied.message')}
          onOpenSettings={locationPermission.openSettings}
        />
      </Screen>
    );
  }

  return (
    <Screen gap="sm" header={header}>
      <ResourceView resource={nearbyVenues} skeleton={<ListSkeleton />}>
        {venues =>
          venues.length === 0 ? (
            <EmptyState
              illustration="map"
              title={t('venuePicker.emptyTitle')}
              message={t('venuePicker.emptyMessage')}
              action={{
                label: t('openMap'),
                onPress: () => replaceScreen('Tabs', { screen: 'Map' }),
              }}
            />
          ) : (
            venues.slice(0, MAX_VENUE_COUNT).map((venue, index) => {
              // The nearest venue is the most probable choice.
              const VenueOption = index === 0 ? VenueCard : VenueListItem;
              return (
                <VenueOption
                  key={venue.id}
                  venue={venue}
                  onPress={() =>
                    replaceScreen('RateVisit', { venueId: venue.id })
                  }
                />
              );
            })
          )
        }
      </ResourceView>
    </Screen>
  );
}
