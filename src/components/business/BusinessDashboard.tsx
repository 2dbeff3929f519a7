import { useNavigation } from '@react-navigation/native';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Venue } from '../../../domain/venues/types';
import { useSelectBusinessVenue } from '../../hooks/business/useBusinessVenue';
import { useVenueStatistics } from '../../hooks/business/useVenueStatistics';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { joinDetails } from '../../utils/joinDetails';
import { ReadErrorBanner } from '../shell/ReadErrorBanner';
import { ResourceView } from '../shell/ResourceView';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { OptionSheet } from '../ui/OptionSheet';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { VenueThumbnail } from '../venues/VenueThumbnail';
import { BusinessMenu } from './BusinessMenu';
import { DashboardSkeleton } from './DashboardSkeleton';
import { StatisticsOverview } from './statistics/StatisticsOverview';

interface BusinessDashboardProps {
  venue: Venue;
  /** All of the owner's venues. */
  venues: Venue[];
}

export function BusinessDashboard({ venue, venues }: BusinessDashboardProps) {
  const { t } = useTranslation(['business', 'venues']);
  const { navigate } = useNavigation();
  const statistics = useVenueStatistics(venue.id);
  const refreshProps = usePullToRefresh(statistics);
  const selectVenue = useSelectBusinessVenue();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  return (
    <Screen
      {...refreshProps}
      header={
        <ScreenHeader
          title={venue.name}
          actions={
            venues.length > 1 && (
              <IconButton
                icon={ChevronsUpDown}
                label={t('switchVenue')}
                onPress={() => setIsSwitcherOpen(true)}
              />
            )
          }
        />
      }
    >
      {statistics.data && <ReadErrorBanner resource={statistics} />}
      {venue.status === 'closed' && (
        <Banner
          tone="secondary"
          icon={Info}
          message={t('venues:closedNotice')}
          action={{
            label: t('publicPage'),
            onPress: () => navigate('Venue', { venueId: venue.id }),
          }}
        />
      )}
      <ResourceView
        resource={statistics}
        isCompact
        skeleton={<DashboardSkeleton heroHeight={206} />}
      >
        {data => <StatisticsOverview statistics={data} />}
      </ResourceView>
      {venue.status === 'vetted' && <BusinessMenu venueId={venue.id} />}
      <OptionSheet
        isOpen={isSwitcherOpen}
        onClose={() => setIsSwitcherOpen(false)}
        title={t('switchVenue')}
        options={venues.map(option => ({
          value: option.id,
          label: option.name,
          subtitle: joinDetails(
            t(`venues:kinds.${option.kind}`),
            option.address,
          ),
          leading: <VenueThumbnail venue={option} size={48} />,
        }))}
        value={venue.id}
        onSelect={selectVenue}
      />
    </Screen>
  );
}
