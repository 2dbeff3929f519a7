import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/auth/useSession';
import { useUnreadNotificationCount } from '../../hooks/notifications/useUnreadNotificationCount';
import { Avatar } from '../ui/Avatar';
import { Touchable } from '../ui/Touchable';

export function ProfileButton({ size }: { size?: number }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { userId, user } = useSession();
  const hasUnread = useUnreadNotificationCount() > 0;

  return (
    <Touchable
      role="button"
      aria-label={t(hasUnread ? 'profile.titleWithUnread' : 'profile.title')}
      hitSlop={4}
      onPress={() => navigation.navigate('Profile')}
    >
      <Avatar
        name={user?.displayName ?? null}
        userId={userId}
        size={size}
        hasUnreadDot={hasUnread}
      />
    </Touchable>
  );
}
