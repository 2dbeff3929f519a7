import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useRefusedWrites } from '../../hooks/data/useRefusedWrites';
import { useUnreadNotificationCount } from '../../hooks/notifications/useUnreadNotificationCount';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import BookOpen from 'lucide-react-native/icons/book-open';

export function ProfileMenu({ isSignedIn }: { isSignedIn: boolean }) {
  const { t } = useTranslation([
    'settings',
    'app',
    'events',
    'glossary',
    'venues',
  ]);
  const { navigate } = useNavigation();
  const refusedCount = useRefusedWrites().writes.length;
  const unreadCount = useUnreadNotificationCount();

  return (
    <ListGroup>
      {refusedCount > 0 && (
        <ListRow
          icon={CloudAlert}
          title={t('app:refusedWrites.title')}
          badgeCount={refusedCount}
          onPress={() => navigate('RefusedWrites')}
        />
      )}
      {isSignedIn && (
        <ListRow
          icon={Bell}
          title={t('profile.notifications')}
          badgeCount={unreadCount}
          onPress={() => navigate('Notifications')}
        />
      )}
      {isSignedIn && (
        <ListRow
          icon={UsersRound}
          title={t('profile.people')}
          onPress={() => navigate('People')}
        />
      )}
      <ListRow
        icon={CalendarDays}
        title={t('events:title')}
        onPress={() => navigate('Events')}
      />
      <ListRow
        icon={BookOpen}
        title={t('glossary:title')}
        onPress={() => navigate('Edu')}
      />
      {isSignedIn && (
        <ListRow
          icon={MapPinPlus}
          title={t('venues:suggestions.title')}
          onPress={() => navigate('Suggestions')}
        />
      )}
      <ListRow
        icon={Settings}
        title={t('title')}
        onPress={() => navigate('Settings')}
      />
    </ListGroup>
  );
}
