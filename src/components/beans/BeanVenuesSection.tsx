import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Venue } from '../../../domain/venues/types';
import type { Resource } from '../../hooks/data/resource';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { ResourceView } from '../shell/ResourceView';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ListSkeleton } from '../ui/ListSkeleton';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';
import { VenueListItem } from '../venues/VenueListItem';

const INITIAL_VENUE_COUNT = 4;

interface BeanVenuesSectionProps {
  beanId: string;
  isWanted: boolean;
  /** Nearest first. */
  venues: Resource<Venue[]>;
}

export function BeanVenuesSection({
  beanId,
  isWanted,
  venues,
}: BeanVenuesSectionProps) {
  const { t } = useTranslation('beans');
  const [visibleCount, setVisibleCount] = useState(INITIAL_VENUE_COUNT);
  const venueCount = venues.data?.length ?? 0;
  const showAllAction = {
    label: t('detail.showAllVenues', { venueCount }),
    onPress: () => setVisibleCount(venueCount),
  };

  return (
    <Stack gap="sm">
      <SectionHeader
        title={t('detail.onBarAt')}
        action={venueCount > visibleCount ? showAllAction : undefined}
      />
      <ResourceView
        resource={venues}
        skeleton={<ListSkeleton rowCount={1} />}
        isCompact
      >
        {data =>
          data.length === 0 ? (
            <ListRow
              title={t('detail.notOnBar')}
              subtitle={isWanted ? undefined : t('detail.notOnBarHint')}
              leading={<IconTile icon={Store} tone="neutral" size={56} />}
            />
          ) : (
            data
              .slice(0, visibleCount)
              .map(venue => (
                <BeanVenueRow key={venue.id} beanId={beanId} venue={venue} />
              ))
          )
        }
      </ResourceView>
    </Stack>
  );
}

function BeanVenueRow({ beanId, venue }: { beanId: string; venue: Venue }) {
  const { t } = useTranslation(['beans', 'brewing']);
  const { formatDate, formatList } = useFormatters();
  const navigation = useNavigation();
  const barItems = venue.barSummary.filter(item => item.beanId === beanId);
  const oldestItem = barItems.at(-1);
  const description = joinDetails(
    formatList(barItems.map(({ method }) => t(`brewing:methods.${method}`))),
    oldestItem &&
      t('detail.onBarSince', { date: formatDate(oldestItem.sinceAt) }),
  );

  return (
    <VenueListItem
      venue={venue}
      description={description}
      onPress={() => navigation.navigate('Venue', { venueId: venue.id })}
    />
  );
}
