import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { VenueChoiceList } from '../../components/checkIn/VenueChoiceList';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { ResourceView } from '../../components/shell/ResourceView';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { PermissionDeniedState } from '../../components/ui/PermissionDeniedState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useReplaceScreen } from '../../hooks/checkIn/useReplaceScreen';
import {
  useVenueChoices,
  type VenueChoices,
} from '../../hooks/checkIn/useVenueChoices';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { usePermission } from '../../hooks/device/usePermission';

/** Asks which venue to rate when the scanner was not opened from one. */
export function VisitVenuePickerScreen() {
  const { t } = useTranslation(['checkIn', 'common']);
  const { openSettings } = usePermission('location');
  const { choices, isLocationDenied, isPositionUnavailable, locateUser } =
    useVenueChoices();
  const refreshProps = usePullToRefresh({ refresh: locateUser });
  const replaceScreen = useReplaceScreen();
  const mapAction = {
    label: t('openMap'),
    onPress: () => replaceScreen('Tabs', { screen: 'Map' }),
  };

  function renderChoices(venues: VenueChoices) {
    if (venues.inRangeVenues.length + venues.outOfRangeVenues.length === 0) {
      return (
        <EmptyState
          illustration="map"
          title={t('venuePicker.emptyTitle')}
          message={t('venuePicker.emptyMessage')}
          action={mapAction}
        />
      );
    }
    return (
      <>
        <OfflineBanner />
        <VenueChoiceList
          {...venues}
          onSelect={venue => replaceScreen('RateVisit', { venueId: venue.id })}
        />
      </>
    );
  }

  function renderContent() {
    if (isLocationDenied) {
      return (
        <PermissionDeniedState
          illustration="location"
          title={t('failures.locationDenied.title')}
          message={t('failures.locationDenied.message')}
          onOpenSettings={openSettings}
          alternativeAction={mapAction}
        />
      );
    }
    if (isPositionUnavailable) {
      return (
        <EmptyState
          illustration="location"
          title={t('failures.noPosition.title')}
          message={t('failures.noPosition.message')}
          action={{
            label: t('common:retry'),
            icon: RefreshCw,
            onPress: locateUser,
          }}
          secondaryAction={mapAction}
        />
      );
    }
    return (
      <ResourceView resource={choices} skeleton={<ListSkeleton />}>
        {renderChoices}
      </ResourceView>
    );
  }

  return (
    <Screen
      {...refreshProps}
      header={
        <ScreenHeader title={t('venuePicker.title')} navigationIcon="close" />
      }
    >
      {renderContent()}
    </Screen>
  );
}
