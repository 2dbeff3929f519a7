import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { hasVenueAccess } from '../../../domain/business/venueAccess';
import type { Venue } from '../../../domain/venues/types';
import { useSession } from '../../hooks/auth/useSession';
import { useOpenBusiness } from '../../hooks/business/useBusinessVenue';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ClaimVenueRow } from './ClaimVenueRow';

/** A venue's entry points by role: claiming it, managing it and curating it. */
export function VenueRoleRows({ venue }: { venue: Venue }) {
  const { t } = useTranslation(['business', 'curation']);
  const navigation = useNavigation();
  const { user } = useSession();
  const openBusiness = useOpenBusiness();
  const isCurator = user?.role === 'curator';
  const isOwner = user !== undefined && hasVenueAccess(user, venue, 'owner');
  const canClaim = !isOwner && venue.status === 'vetted';

  if (!canClaim && !isOwner && !isCurator) {
    return null;
  }
  return (
    <ListGroup>
      {canClaim && <ClaimVenueRow venue={venue} />}
      {isOwner && (
        <ListRow
          icon={Store}
          title={t('manageVenue')}
          onPress={() => openBusiness(venue.id)}
        />
      )}
      {isCurator && (
        <ListRow
          icon={BadgeCheck}
          title={t('curation:listed.tools')}
          onPress={() =>
            navigation.navigate('CuratedVenue', { venueId: venue.id })
          }
        />
      )}
    </ListGroup>
  );
}
