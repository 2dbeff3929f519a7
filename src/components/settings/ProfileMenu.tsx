import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useRefusedWrites } from '../../hooks/data/useRefusedWrites';
import { useUnreadNotificationCount } from '../../hooks/notifications/useUnreadNotificationCount';
import { ListGroup } from '../ui/ListGroup';
import { MenuRow } from '../ui/MenuRow';

export function ProfileMenu({ isSignedIn }: { isSignedIn: boolean }) {
  const { t } = useTranslation([
    'settings',
    'app',
    'events',
    'glossary',
    'venues',
  ]);
  const { navigate } = useNavigation();
  const refusedCount = useRefusedWrites().length;
  const unreadCount = useUnreadNotificationCount();

  return (
    <ListGroup>
      {refusedCount > 0 && (
        <MenuRow
          icon={CloudAlert}
          tone="error"
          title={t('app:refusedWrites.title')}
          badgeCount={refusedCount}
          onPress={() => navigate('RefusedWrites')}
        />
      )}
      {isSignedIn && (
        <MenuRow
          icon={Bell}
          tone="accent"
          title={t('profile.notifications')}
          badgeCount={unreadCount}
          onPress={() => navigate('Notifications')}
        />
      )}
      {isSignedIn && (
        <MenuRow
          icon={UsersRound}
          tone="secondary"
          title={t('profile.people')}
          onPress={() => navigate('People')}
        />
      )}
      <MenuRow
        icon={CalendarDays}
        tone="tertiary"
        title={t('events:title')}
        onPress={() => navigate('Events')}
      />
      <MenuRow
        icon={BookOpen}
        tone="primary"
        title={t('glossary:title')}
        onPress={() => navigate('Edu')}
      />
      {isSignedIn && (
        <MenuRow
          icon={MapPinPlus}
          tone="secondary"
          title={t('venues:suggestions.title')}
          onPress={() => navigate('Suggestions')}
        />
      )}
      <MenuRow
        icon={Settings}
        tone="neutral"
        title={t('title')}
        onPress={() => navigate('Settings')}
      />
    </ListGroup>
  );
}
