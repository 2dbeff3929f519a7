import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { VenueRoleRows } from '../../components/business/VenueRoleRows';
import { VenueReviewsSection } from '../../components/checkIn/VenueReviewsSection';
import { VenueEventsSection } from '../../components/events/VenueEventsSection';
import { VenueRecipesSection } from '../../components/recipes/VenueRecipesSection';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { VenueThreadPreview } from '../../components/threads/VenueThreadPreview';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { RoasterSections } from '../../components/venues/RoasterSections';
import { VenueActions } from '../../components/venues/VenueActions';
import { VenueBarSection } from '../../components/venues/VenueBarSection';
import { VenueFactsSection } from '../../components/venues/VenueFactsSection';
import { VenueHero } from '../../components/venues/VenueHero';
import { VenueResourceView } from '../../components/venues/VenueResourceView';
import { VenueSkeleton } from '../../components/venues/VenueSkeleton';
import { VenueStatusBanner } from '../../components/venues/VenueStatusBanner';
import { VenueSummary } from '../../components/venues/VenueSummary';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import { useVenueEvents } from '../../hooks/events/useVenueEvents';
import { useVenue } from '../../hooks/venues/useVenue';
import type { ScreenProps } from '../../navigation/types';

export function VenueScreen({ route }: ScreenProps<'Venue'>) {
  const { venueId } = route.params;
  const { t } = useTranslation('venues');
  const { openDirections } = useExternalLinks();
  const resource = useVenue(venueId);
  const venueEvents = useVenueEvents(venueId);
  const refreshProps = usePullToRefresh(resource, venueEvents);
  const loadedVenue = resource.data ?? undefined;
  const isLoading = resource.data === undefined && !resource.errorReason;

  return (
    <Screen
      {...refreshProps}
      gap="lg"
      header={
        <ScreenHeader
          title={loadedVenue?.name}
          actions={
            loadedVenue && (
              <IconButton
                icon={Navigation}
                label={t('directions')}
                onPress={() => openDirections(loadedVenue)}
              />
            )
          }
        />
      }
      hero={(loadedVenue || isLoading) && <VenueHero venue={loadedVenue} />}
      footer={
        loadedVenue?.status === 'vetted' && <VenueActions venue={loadedVenue} />
      }
    >
      <VenueResourceView resource={resource} skeleton={<VenueSkeleton />}>
        {venue => (
          <>
            <OfflineBanner />
            <VenueStatusBanner venue={venue} />
            <VenueSummary venue={venue} />
            {venue.status === 'vetted' && (
              <>
                <VenueBarSection venue={venue} />
                {venue.kind === 'roaster' && (
                  <RoasterSections roasterId={venueId} />
                )}
                <VenueThreadPreview venueId={venueId} />
                <VenueEventsSection resource={venueEvents} />
                <VenueFactsSection venue={venue} />
                <VenueReviewsSection venue={venue} />
                <VenueRecipesSection venueId={venueId} />
              </>
            )}
            {venue.status === 'submitted' && (
              <VenueFactsSection venue={venue} />
            )}
            <VenueRoleRows venue={venue} />
          </>
        )}
      </VenueResourceView>
    </Screen>
  );
}
