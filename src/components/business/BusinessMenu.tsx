import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { useVenueRecipes } from '../../hooks/recipes/useVenueRecipes';
import { useWaitingPostCount } from '../../hooks/threads/useWaitingPosts';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { OfferingRows } from './OfferingRows';

export function BusinessMenu({ venueId }: { venueId: string }) {
  const { t } = useTranslation(['business', 'threads', 'recipes']);
  const { navigate } = useNavigation();
  const waitingPostCount = useWaitingPostCount();
  const recipes = useVenueRecipes(venueId).data;

  return (
    <>
      <ListGroup>
        <ListRow
          icon={MessageCircleQuestionMark}
          title={t('threads:waiting.title')}
          badgeCount={waitingPostCount}
          onPress={() => navigate('WaitingPosts')}
        />
        <OfferingRows venueId={venueId} />
        <ListRow
          icon={QrCodeIcon}
          title={t('code.title')}
          onPress={() => navigate('VenueCode', { venueId })}
        />
        <ListRow
          icon={BookOpen}
          title={t('recipes:title')}
          value={recipes?.length.toString()}
          onPress={() => navigate('VenueRecipes', { venueId })}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Clock}
          title={t('details')}
          onPress={() => navigate('VenueDetails', { venueId })}
        />
        <ListRow
          icon={MessagesSquare}
          title={t('threads:title')}
          onPress={() => navigate('Thread', { venueId })}
        />
        <ListRow
          icon={Eye}
          title={t('publicPage')}
          onPress={() => navigate('Venue', { venueId })}
        />
      </ListGroup>
    </>
  );
}
