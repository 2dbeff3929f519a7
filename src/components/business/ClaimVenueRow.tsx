import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import type { Venue } from '../../../domain/venues/types';
import { useOwnClaim } from '../../hooks/business/useOwnClaim';
import { ListRow } from '../ui/ListRow';
import { PendingMark } from '../ui/PendingMark';

export function ClaimVenueRow({ venue }: { venue: Venue }) {
  const { t } = useTranslation('business');
  const navigation = useNavigation();
  const claim = useOwnClaim(venue.id);

  if (claim?.status === 'pending') {
    return (
      <ListRow
        icon={Hourglass}
        title={t('claim.pending')}
        subtitle={t('claim.pendingHint')}
        trailing={claim.isPending && <PendingMark isCompact />}
      />
    );
  }
  return (
    <ListRow
      icon={Store}
      title={t('claim.title')}
      subtitle={
        claim?.reason
          ? t('claim.declined', { reason: claim.reason })
          : t('claim.benefit')
      }
      onPress={() => navigation.navigate('ClaimVenue', { venueId: venue.id })}
    />
  );
}
