import { useNavigation } from '@react-navigation/native';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Eye from 'lucide-react-native/icons/eye';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import type { Venue } from '../../../domain/venues/types';
import { useVenueClosure } from '../../hooks/curation/useVenueClosure';
import { OfferingRows } from '../business/OfferingRows';
import { OfflineBanner } from '../shell/OfflineBanner';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { VenueHero } from '../venues/VenueHero';
import { CuratedVenueSummary } from './CuratedVenueSummary';
import { VenueContactLinks } from './VenueContactLinks';
import { VenueOwnersSection } from './VenueOwnersSection';

export function CuratedVenueTools({ venue }: { venue: Venue }) {
  const { t } = useTranslation(['curation', 'business']);
  const { navigate } = useNavigation();
  const closeAction = useVenueClosure(venue);
  const venueId = venue.id;
  const isListed = venue.status === 'vetted';
  const isClaimed = venue.ownerIds.length > 0;

  return (
    <Screen
      header={
        <ScreenHeader
          title={venue.name}
          actions={
            <IconButton
              icon={Eye}
              label={t('business:publicPage')}
              onPress={() => navigate('Venue', { venueId })}
            />
          }
        />
      }
      hero={<VenueHero venue={venue} />}
      footer={
        <Button
          icon={isListed ? PencilLine : MapPinPlus}
          label={isListed ? t('business:details') : t('venues.vet')}
          onPress={() => navigate('VenueVetting', { venueId })}
        />
      }
    >
      <OfflineBanner />
      <CuratedVenueSummary venue={venue} />
      {isListed && !isClaimed && (
        <>
          <ListGroup>
            <OfferingRows venueId={venueId} />
          </ListGroup>
          <AppText variant="bodySmall" isMuted>
            {t('listed.curatorManaged')}
          </AppText>
        </>
      )}
      <VenueContactLinks venue={venue} />
      {isClaimed && <VenueOwnersSection venue={venue} />}
      {isListed && (
        <Button
          variant="text"
          tone="error"
          icon={DoorClosed}
          label={t('listed.close')}
          isBusy={closeAction.isRunning}
          onPress={closeAction.run}
        />
      )}
    </Screen>
  );
}
