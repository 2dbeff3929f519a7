import { useNavigation } from '@react-navigation/native';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Eye from 'lucide-react-native/icons/eye';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import type { Venue } from '../../../domain/venues/types';
import { useApprovedClaims } from '../../hooks/curation/useCuratorQueues';
import { useVenueClosure } from '../../hooks/curation/useVenueClosure';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { OfferingRows } from '../business/OfferingRows';
import { VenueHeroCard } from '../business/VenueHeroCard';
import { OfflineBanner } from '../shell/OfflineBanner';
import { ResourceView } from '../shell/ResourceView';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ListSkeleton } from '../ui/ListSkeleton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';
import { Tag } from '../ui/Tag';
import { ClaimReview } from './ClaimReview';

export function CuratedVenueTools({ venue }: { venue: Venue }) {
  const { t } = useTranslation(['curation', 'business', 'venues']);
  const { formatCity } = useFormatters();
  const { navigate } = useNavigation();
  const venueId = venue.id;
  const claims = useApprovedClaims(venueId);
  const closeAction = useVenueClosure(venue);
  const isListed = venue.status === 'vetted';
  const isClaimed = venue.ownerIds.length > 0;

  return (
    <Screen header={<ScreenHeader title={t('listed.tools')} />}>
      <OfflineBanner />
      <VenueHeroCard venue={venue}>
        <AppText>{joinDetails(venue.address, formatCity(venue))}</AppText>
        <Tag
          tone={isListed ? 'tertiary' : 'neutral'}
          variant="filled"
          label={t(`venues:suggestions.statuses.${venue.status}`)}
        />
      </VenueHeroCard>
      <ListGroup>
        {isListed && !isClaimed && <OfferingRows venueId={venueId} />}
        <ListRow
          icon={PencilLine}
          title={isListed ? t('business:details') : t('venues.vet')}
          onPress={() => navigate('VenueVetting', { venueId })}
        />
        <ListRow
          icon={Eye}
          title={t('business:publicPage')}
          onPress={() => navigate('Venue', { venueId })}
        />
        {isListed && (
          <ListRow
            isDestructive
            icon={DoorClosed}
            title={t('listed.close')}
            isDisabled={closeAction.isRunning}
            onPress={closeAction.run}
          />
        )}
      </ListGroup>
      {isClaimed && (
        <>
          <SectionHeader title={t('listed.owners')} />
          <AppText isMuted>{t('listed.ownerManaged')}</AppText>
          <ResourceView
            resource={claims}
            isCompact
            skeleton={<ListSkeleton rowCount={1} />}
          >
            {approvedClaims =>
              approvedClaims.map(claim => (
                <Card key={claim.id}>
                  <ClaimReview claim={claim} venue={venue} />
                </Card>
              ))
            }
          </ResourceView>
        </>
      )}
    </Screen>
  );
}
