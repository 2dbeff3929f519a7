import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../domain/auth/types';
import { useBusinessVenue } from '../../hooks/business/useBusinessVenue';
import { useOwnedVenues } from '../../hooks/business/useOwnedVenues';
import { useQueueSummary } from '../../hooks/curation/useCuratorQueues';
import { useWaitingPostCount } from '../../hooks/threads/useWaitingPosts';
import { joinDetails } from '../../utils/joinDetails';
import { ListGroup } from '../ui/ListGroup';
import { MenuRow } from '../ui/MenuRow';

function BusinessRow() {
  const { t } = useTranslation('business');
  const { navigate } = useNavigation();
  const { venues } = useBusinessVenue();

  return (
    <MenuRow
      icon={Store}
      tone="secondary"
      title={t('title')}
      subtitle={joinDetails(...venues.map(venue => venue.name))}
      badgeCount={useWaitingPostCount()}
      onPress={() => navigate('Business')}
    />
  );
}

function CuratorRows() {
  const { t } = useTranslation('curation');
  const { navigate } = useNavigation();
  const hasVenue = Boolean(useOwnedVenues().data?.length);

  return (
    <>
      {hasVenue && <BusinessRow />}
      <MenuRow
        icon={BadgeCheck}
        tone="tertiary"
        title={t('title')}
        badgeCount={useQueueSummary().data?.totalCount}
        onPress={() => navigate('Curator')}
      />
    </>
  );
}

/** The Business and Curator rows of Profile. Renders nothing for an ordinary user. */
export function RoleMenu({ user }: { user: User }) {
  if (user.role === 'user') {
    return null;
  }
  return (
    <ListGroup>
      {user.role === 'curator' ? <CuratorRows /> : <BusinessRow />}
    </ListGroup>
  );
}
